import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import FieldError from '../../../components/FieldError.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { toggleItem } from '../../../components/toggleItem.js';
import Touchable from '../../../components/Touchable.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { DAY_PRESETS, findPresetName, WEEK_DAYS } from '../weekDays.js';

const DAY_SIZE = 44;

const DayPicker = ({ days, errorCode, onChange }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();

  function renderDay(day) {
    const isChecked = days.includes(day);
    const dayName = t(`common.weekdays.${day}`);
    const toggleDay = () => onChange(toggleItem(days, day));

    // Once the days wrap, a single letter no longer tells Saturday from Sunday.
    if (isCompact) {
      return (
        <Chip key={day} role="checkbox" label={dayName} isChecked={isChecked} onPress={toggleDay} />
      );
    }
    return (
      <Touchable
        key={day}
        role="checkbox"
        label={dayName}
        aria-checked={isChecked}
        style={styles.target}
        onPress={toggleDay}
      >
        <View style={[styles.day, isChecked && styles.checkedDay]}>
          <AppText
            variant="label"
            color={isChecked ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.6}
          >
            {t(`routines.days.letters.${day}`)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <Stack gap="tiny">
      <AppText variant="bodyStrong">{t('routines.editor.days')}</AppText>
      {isCompact ? (
        <ChipGroup>{WEEK_DAYS.map(renderDay)}</ChipGroup>
      ) : (
        <Row gap="none" isWrapping style={styles.days}>
          {WEEK_DAYS.map(renderDay)}
        </Row>
      )}
      <FieldError errorCode={errorCode} />
      <ChipGroup>
        {Object.entries(DAY_PRESETS).map(([presetName, presetDays]) => (
          <Chip
            key={presetName}
            label={t(`routines.days.${presetName}`)}
            tone={presetName === findPresetName(days) ? 'primary' : 'neutral'}
            onPress={() => onChange(presetDays)}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    // Reaching into the gutter fits seven touch targets on a phone that is 360 points wide.
    days: { marginLeft: -spacing.tiny, marginRight: -spacing.medium },
    target: { width: '14%', alignItems: 'center' },
    day: {
      width: DAY_SIZE,
      height: DAY_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: DAY_SIZE / 2,
      backgroundColor: colors.surface,
    },
    checkedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  });

export default DayPicker;
