import { addDays } from '@stillspark/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import LoadingIndicator from '../../../components/LoadingIndicator.js';
import RecordsNotice from '../../../components/RecordsNotice.js';
import SectionHeading from '../../../components/SectionHeading.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import { useRecordQuery } from '../../../hooks/useRecordQuery.js';
import { selectLocalDate } from '../../../store/clockSlice.js';
import { readMoodHistory } from '../../../store/moods/moodHistoryThunks.js';
import { selectRecordsErrorCode } from '../../../store/recordsSlice.js';
import MoodByTag from './MoodByTag.js';
import MoodChart from './MoodChart.js';
import MoodSummary from './MoodSummary.js';

const RANGE_DAY_COUNTS = [7, 30, 90];

/** The mood chart and mood by tag, which share one range and one read of the records. */
const MoodSection = () => {
  const { t } = useTranslation();
  const endDate = useSelector(selectLocalDate);
  const hasRecordsError = useSelector(selectRecordsErrorCode) !== null;
  const [rangeDays, setRangeDays] = useState(RANGE_DAY_COUNTS[0]);
  const range = { startDate: addDays(endDate, 1 - rangeDays), endDate };
  const { data: history, errorCode, isLoading } = useRecordQuery(readMoodHistory, range);
  if (hasRecordsError) return <RecordsNotice />;

  const rangeOptions = RANGE_DAY_COUNTS.map((dayCount) => ({
    value: dayCount,
    label: String(dayCount),
    accessibilityLabel: t('progress.mood.rangeOption', { dayCount }),
  }));

  return (
    <>
      <Card>
        <SectionHeading title={t('progress.mood.title')}>
          <SegmentedControl
            label={t('progress.mood.range')}
            options={rangeOptions}
            value={rangeDays}
            isInRow
            onChange={setRangeDays}
          />
        </SectionHeading>
        <MoodChart range={range} rangeDays={rangeDays} dailyMoods={history?.dailyMoods ?? {}} />
        {isLoading && <LoadingIndicator />}
        <ErrorNotice errorCode={errorCode} />
        {history && <MoodSummary dailyMoods={history.dailyMoods} rangeDays={rangeDays} />}
      </Card>
      {history?.entries.length > 0 && <MoodByTag entries={history.entries} rangeDays={rangeDays} />}
    </>
  );
};

export default MoodSection;
