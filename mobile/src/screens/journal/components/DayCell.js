import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Touchable from '../../../components/Touchable.js';
import { formatDate } from '../../../locales/formatDate.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

// Seven touch targets do not fit a narrower screen. Its entries open from the list below the grid.
const MIN_WIDTH_FOR_TARGETS = 360;
const BAR_WIDTH_PER_MOOD = 5;
const TINT_ALPHA_HEX = '33';

/** A day of the calendar. The bar's length repeats the mood, so colour is not the only signal. */
const DayCell = ({ date, meanMood, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();

  const dayNumber = (
    <AppText variant="label" color={meanMood ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.3}>
      {formatDate(date, 'day')}
    </AppText>
  );
  if (!meanMood) return <View style={styles.day}>{dayNumber}</View>;

  const mood = Math.round(meanMood);
  const moodColor = colors.moods[mood - 1];
  const label = t('journal.calendar.day', {
    date: formatDate(date, 'long'),
    mood: t(`common.moods.${mood}`),
  });
  const content = (
    <View
      style={[
        styles.day,
        { backgroundColor: moodColor + TINT_ALPHA_HEX },
        isSelected && styles.selectedDay,
      ]}
    >
      {dayNumber}
      <View
        style={[styles.bar, { width: mood * BAR_WIDTH_PER_MOOD, backgroundColor: moodColor }]}
      />
    </View>
  );

  return width < MIN_WIDTH_FOR_TARGETS ? (
    <View accessible role="img" aria-label={label}>
      {content}
    </View>
  ) : (
    <Touchable role="checkbox" label={label} aria-checked={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  );
};

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    day: {
      minHeight: 44,
      margin: 2,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radii.field,
    },
    selectedDay: { borderColor: colors.text },
    bar: { height: 4, borderRadius: 2 },
  });

export default DayCell;
