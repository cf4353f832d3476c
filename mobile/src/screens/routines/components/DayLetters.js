import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { WEEK_DAYS } from '../weekDays.js';

const LETTER_SIZE = 22;

/** The week as seven letters with `days` filled in. Its row's label names the days. */
const DayLetters = ({ days, style }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden style={[styles.week, style]}>
      {WEEK_DAYS.map((day) => (
        <View key={day} style={[styles.day, days.includes(day) && styles.activeDay]}>
          <AppText
            variant="caption"
            color={days.includes(day) ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={1.2}
            style={days.includes(day) && styles.activeLetter}
          >
            {t(`routines.days.letters.${day}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    week: { flexDirection: 'row', gap: 2, marginTop: -spacing.small, marginBottom: spacing.medium },
    day: {
      width: LETTER_SIZE,
      height: LETTER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: LETTER_SIZE / 2,
    },
    activeDay: { backgroundColor: colors.primaryTint },
    activeLetter: { fontWeight: '700' },
  });

export default DayLetters;
