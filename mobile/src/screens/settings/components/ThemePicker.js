import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ErrorNotice from '../../../components/ErrorNotice.js';
import Icon from '../../../components/Icon.js';
import ListRow from '../../../components/ListRow.js';
import RewardArtwork from '../../../components/RewardArtwork.js';
import Row from '../../../components/Row.js';
import RowGroup from '../../../components/RowGroup.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { selectRewardStates } from '../../../store/rewards/rewardSelectors.js';
import { selectSettings, updateSettings } from '../../../store/settingsSlice.js';
import { REWARD_GRADIENTS } from '../../../theme/theme.js';

const ThemePicker = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { rewardThemeId } = useSelector(selectSettings);
  const rewardThemes = useSelector(selectRewardStates).filter(({ id }) => id in REWARD_GRADIENTS);
  const defaultTheme = { id: null, title: t('progress.themes.original'), isUnlocked: true };
  const applying = useAsyncAction((id) => dispatch(updateSettings({ rewardThemeId: id })));

  return (
    <>
      <RowGroup title={t('progress.themes.title')}>
        {[defaultTheme, ...rewardThemes].map(({ id, title, isUnlocked, levelRequired }) => (
          <ListRow
            key={title}
            role="radio"
            title={title}
            detail={!isUnlocked && t('progress.themes.locked', { level: levelRequired })}
            aria-checked={id === rewardThemeId}
            isDisabled={!isUnlocked}
            trailing={
              <Row>
                {id === rewardThemeId && <Icon icon={Check} color="primary" />}
                {!isUnlocked && <Icon icon={Lock} color="textMuted" size={18} />}
                <RewardArtwork rewardId={id} size={40} />
              </Row>
            }
            onPress={() => applying.runAction(id)}
          />
        ))}
      </RowGroup>
      <ErrorNotice errorCode={applying.errorCode} />
    </>
  );
};

export default ThemePicker;
