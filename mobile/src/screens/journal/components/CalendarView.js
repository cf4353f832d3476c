import { addDays, getMonthRange, MOODS } from '@stillspark/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useRecordQuery } from '../../../hooks/useRecordQuery.js';
import { formatDate } from '../../../locales/formatDate.js';
import { selectLocalDate } from '../../../store/clockSlice.js';
import { readMoodHistory } from '../../../store/moods/moodHistoryThunks.js';
import EntryRow from './EntryRow.js';
import MonthGrid from './MonthGrid.js';
import MoodDot from './MoodDot.js';

/** A month coloured by mood, above the entries of that month or of the selected day. */
const CalendarView = ({ onDelete }) => {
  const { t } = useTranslation();
  const localDate = useSelector(selectLocalDate);
  const [monthRange, setMonthRange] = useState(getMonthRange(localDate));
  const [selectedDate, setSelectedDate] = useState(null);
  const { data: history, errorCode } = useRecordQuery(readMoodHistory, monthRange);
  const entries = history?.entries.filter(
    (entry) => selectedDate === null || entry.date === selectedDate,
  );

  function showMonth(dateInMonth) {
    setMonthRange(getMonthRange(dateInMonth));
    setSelectedDate(null);
  }

  return (
    <Stack gap="small">
      <Row gap="none" justify="space-between">
        <IconButton
          label={t('journal.calendar.previous')}
          icon={ChevronLeft}
          onPress={() => showMonth(addDays(monthRange.startDate, -1))}
        />
        <AppText role="heading" variant="heading" isCentered>
          {formatDate(monthRange.startDate, 'month')}
        </AppText>
        <IconButton
          label={t('journal.calendar.next')}
          icon={ChevronRight}
          isDisabled={monthRange.endDate >= localDate}
          onPress={() => showMonth(addDays(monthRange.endDate, 1))}
        />
      </Row>
      <MonthGrid
        monthRange={monthRange}
        dailyMoods={history?.dailyMoods ?? {}}
        selectedDate={selectedDate}
        onSelectDate={(date) => setSelectedDate(date === selectedDate ? null : date)}
      />
      <Row justify="center" isWrapping>
        {MOODS.map((mood) => (
          <Row key={mood} gap="tiny">
            <MoodDot mood={mood} />
            <AppText variant="caption" color="textSecondary">
              {t(`common.moods.${mood}`)}
            </AppText>
          </Row>
        ))}
      </Row>
      <ErrorNotice errorCode={errorCode} />
      {entries?.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onDelete={onDelete} />
      ))}
      {entries?.length === 0 && (
        <AppText color="textSecondary" isCentered>
          {t(selectedDate ? 'journal.calendar.emptyDay' : 'journal.calendar.emptyMonth')}
        </AppText>
      )}
    </Stack>
  );
};

export default CalendarView;
