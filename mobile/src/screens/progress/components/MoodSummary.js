import { summarizeDailyMoods } from '@stillspark/core';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Stack from '../../../components/Stack.js';

/** The chart in words. A screen reader gets this in place of the drawing. */
const MoodSummary = ({ dailyMoods, rangeDays }) => {
  const { t } = useTranslation();
  const summary = summarizeDailyMoods(dailyMoods);
  const formatMood = (mood) => t(`common.moods.${mood}`);

  function formatDetail({ dayCount, minMood, maxMood }) {
    return t(minMood === maxMood ? 'progress.mood.coverage' : 'progress.mood.spread', {
      dayCount,
      rangeDays,
      minMood: formatMood(minMood),
      maxMood: formatMood(maxMood),
    });
  }

  return (
    <Stack accessible gap="none">
      <AppText variant="bodyStrong">
        {summary
          ? t('progress.mood.average', { mood: formatMood(summary.meanMood) })
          : t('progress.mood.empty')}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {summary ? formatDetail(summary) : t('progress.mood.emptyDetail')}
      </AppText>
    </Stack>
  );
};

export default MoodSummary;
