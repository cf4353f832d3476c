import { MOODS } from '@stillspark/core';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import SectionHeading from '../../../components/SectionHeading.js';
import Touchable from '../../../components/Touchable.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { selectLocalDate } from '../../../store/clockSlice.js';
import { loadLatestCheckIn, saveCheckIn } from '../../../store/moods/checkInThunks.js';
import { selectEditableCheckIn } from '../../../store/moods/moodsSlice.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import FeelingPicker from './FeelingPicker.js';
import MoodFace from './MoodFace.js';

const MoodCheckInCard = () => {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const localDate = useSelector(selectLocalDate);
  const checkIn = useSelector(selectEditableCheckIn);

  const saving = useAsyncAction(async (changes) => {
    await dispatch(saveCheckIn(changes));
    haptics.playSelection();
  });

  useEffect(() => {
    // RecordsNotice on the same screen explains records that cannot be read.
    dispatch(loadLatestCheckIn(localDate)).catch(() => {});
  }, [dispatch, localDate]);

  return (
    <Card>
      <SectionHeading title={t('progress.checkIn.question')}>
        {checkIn && <Pill text={t('progress.checkIn.saved')} tone="success" icon={Check} isSmall />}
      </SectionHeading>
      <Row
        role="radiogroup"
        aria-label={t('progress.checkIn.question')}
        gap="none"
        justify="space-between"
      >
        {MOODS.map((mood) => (
          <Touchable
            key={mood}
            role="radio"
            label={t(`common.moods.${mood}`)}
            aria-checked={mood === checkIn?.mood}
            style={styles.option}
            onPress={() => saving.runAction({ mood })}
          >
            <MoodFace mood={mood} isSelected={mood === checkIn?.mood} />
            <AppText
              variant="caption"
              color={mood === checkIn?.mood ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.moods.${mood}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <ErrorNotice errorCode={saving.errorCode} />
      {checkIn && (
        <FeelingPicker checkIn={checkIn} onChange={(feelings) => saving.runAction({ feelings })} />
      )}
    </Card>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({ option: { alignItems: 'center', gap: spacing.tiny } });

export default MoodCheckInCard;
