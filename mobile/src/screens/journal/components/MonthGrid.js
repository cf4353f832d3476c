import { addDays, getWeekday, listDates } from '@stillspark/core';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import { formatDate } from '../../../locales/formatDate.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import DayCell from './DayCell.js';

const DAYS_PER_WEEK = 7;

/** The weeks of a month, from Monday. */
const MonthGrid = ({ monthRange, dailyMoods, selectedDate, onSelectDate }) => {
  const styles = useThemedStyles(createStyles);
  const daysSinceMonday = (getWeekday(monthRange.startDate) + 6) % DAYS_PER_WEEK;
  const dates = listDates({
    ...monthRange,
    startDate: addDays(monthRange.startDate, -daysSinceMonday),
  });

  return (
    <View style={styles.grid}>
      {dates.slice(0, DAYS_PER_WEEK).map((date) => (
        <AppText
          key={`weekday-${date}`}
          aria-hidden
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.column}
        >
          {formatDate(date, 'weekdayLetter')}
        </AppText>
      ))}
      {dates.map((date) => (
        <View key={date} style={styles.column}>
          {date >= monthRange.startDate && (
            <DayCell
              date={date}
              meanMood={dailyMoods[date]}
              isSelected={date === selectedDate}
              onPress={() => onSelectDate(date)}
            />
          )}
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // The grid reaches into the gutter so that seven touch targets fit a 360-point screen.
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.medium },
    column: { width: '14.28%' },
  });

export default MonthGrid;
