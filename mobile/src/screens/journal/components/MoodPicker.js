import Slider from '@react-native-community/slider';
import { MOODS } from '@stillspark/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Row from '../../../components/Row.js';
import Touchable from '../../../components/Touchable.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

const MOOD_CHANGES = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const MoodPicker = ({ mood, onChange }) => {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const moodName = t(`common.moods.${mood}`);
  const moodColor = colors.moods[mood - 1];

  function changeMood(nextMood) {
    if (nextMood === mood || !MOODS.includes(nextMood)) return;
    haptics.playSelection();
    onChange(nextMood);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="detail" color="textSecondary" isCentered>
        {t('journal.editor.moodQuestion')}
      </AppText>
      <AppText variant="display" isCentered style={{ color: moodColor }}>
        {moodName}
      </AppText>
      {/* The native slider announces a percentage, so this wrapper speaks for it. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('journal.editor.mood')}
        aria-valuemin={1}
        aria-valuemax={MOODS.length}
        aria-valuenow={mood}
        aria-valuetext={t('journal.editor.moodValue', { mood: moodName, value: mood })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeMood(mood + MOOD_CHANGES[nativeEvent.actionName])
        }
      >
        <View aria-hidden>
          <Slider
            minimumValue={1}
            maximumValue={MOODS.length}
            step={1}
            tapToSeek
            value={mood}
            minimumTrackTintColor={moodColor}
            maximumTrackTintColor={colors.controlBorder}
            thumbTintColor={moodColor}
            style={styles.slider}
            onValueChange={changeMood}
          />
        </View>
      </View>
      <Row
        role="radiogroup"
        aria-label={t('journal.editor.moodQuestion')}
        gap="none"
        justify="space-between"
        isWrapping
      >
        {MOODS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={t(`common.moods.${option}`)}
            aria-checked={option === mood}
            style={styles.option}
            onPress={() => changeMood(option)}
          >
            <AppText
              variant={option === mood ? 'label' : 'detail'}
              color={option === mood ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.1}
            >
              {t(`common.moods.${option}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
};

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    card: {
      gap: 0,
      paddingTop: spacing.large,
      paddingHorizontal: spacing.medium,
      paddingBottom: spacing.tiny,
    },
    slider: { height: sizes.touchTarget, marginHorizontal: spacing.medium },
    option: { paddingHorizontal: spacing.tiny },
  });

export default MoodPicker;
