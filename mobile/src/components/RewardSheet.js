import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { formatRewardName } from '../locales/formatRewardName.js';
import { selectSettings, updateSettings } from '../store/settingsSlice.js';
import { REWARD_GRADIENTS } from '../theme/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';
import Notice from './Notice.js';
import RewardArtwork from './RewardArtwork.js';
import Sheet from './Sheet.js';
import Stack from './Stack.js';

/** Shows an item of `selectRewardStates`. An unlocked theme can be applied or removed here. */
const RewardSheet = ({ reward, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id, kind, isUnlocked, levelRequired, remainingSparks } = reward;
  const isInUse = useSelector(selectSettings).rewardThemeId === id;
  const isUnlockedTheme = isUnlocked && kind === 'theme';
  const hasGradient = id in REWARD_GRADIENTS;

  const toggling = useAsyncAction(async () => {
    await dispatch(updateSettings({ rewardThemeId: isInUse ? null : id }));
    onClose();
  });

  return (
    <Sheet title={formatRewardName(reward)} onClose={onClose}>
      <Stack align="center">
        <RewardArtwork rewardId={id} size={160} />
        <AppText color="textSecondary" isCentered>
          {t([`progress.rewards.badges.${id}`, 'progress.rewards.description'], { context: kind })}
        </AppText>
      </Stack>
      {!isUnlocked && (
        <Notice
          tone="neutral"
          icon={Lock}
          text={t('progress.rewards.requirement', { level: levelRequired, count: remainingSparks })}
        />
      )}
      {isUnlockedTheme && !hasGradient && <Notice text={t('progress.rewards.needsUpdate')} />}
      <ErrorNotice errorCode={toggling.errorCode} />
      {isUnlockedTheme && hasGradient && (
        <Button
          label={t(isInUse ? 'progress.rewards.removeTheme' : 'progress.rewards.useTheme')}
          variant={isInUse ? 'secondary' : 'primary'}
          onPress={toggling.runAction}
        />
      )}
    </Sheet>
  );
};

export default RewardSheet;
