import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

const MAX_RATING = 10;
const MIDDLE_RATING = 5;

/**
 * A rating from 0 to 10; `value` is undefined until the user sets it. Every value has the same
 * colour, because higher is better for some questions and worse for others.
 */
const RatingScale = ({ value, lowLabel, highLabel, onChange }) => {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isRated = value !== undefined;
  const valueText = t(isRated ? 'courses.rating.value' : 'courses.rating.unset', { value });
  const sliderColor = isRated ? colors.primary : colors.controlBorder;
  useAnnouncement(isRated && valueText);

  function changeRating(rating) {
    if (rating === value) return;
    haptics.playSelection();
    onChange(rating);
  }

  return (
    <Stack gap="none">
      <Row justify="center" gap="gutter">
        <IconButton
          label={t('courses.rating.lower')}
          icon={Minus}
          color="primary"
          isDisabled={value === 0}
          style={styles.stepButton}
          onPress={() => changeRating(isRated ? value - 1 : MIDDLE_RATING)}
        />
        <AppText
          variant="numeral"
          color={isRated ? 'text' : 'textMuted'}
          aria-label={valueText}
          isCentered
          style={styles.value}
        >
          {value ?? '?'}
        </AppText>
        <IconButton
          label={t('courses.rating.higher')}
          icon={Plus}
          color="primary"
          isDisabled={value === MAX_RATING}
          style={styles.stepButton}
          onPress={() => changeRating(isRated ? value + 1 : MIDDLE_RATING)}
        />
      </Row>
      {/* The native slider announces a percentage, so screen readers get the two buttons instead. */}
      <View aria-hidden>
        <Slider
          maximumValue={MAX_RATING}
          step={1}
          tapToSeek
          value={value ?? MIDDLE_RATING}
          minimumTrackTintColor={sliderColor}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={sliderColor}
          style={styles.slider}
          onValueChange={changeRating}
          onSlidingComplete={changeRating}
        />
      </View>
      <Row justify="space-between" align="flex-start">
        <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t('courses.rating.endpoint', { value: 0, label: lowLabel })}
        </AppText>
        <AppText
          variant="detail"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.highLabel}
        >
          {t('courses.rating.endpoint', { value: MAX_RATING, label: highLabel })}
        </AppText>
      </Row>
    </Stack>
  );
};

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    stepButton: { borderRadius: radii.pill, backgroundColor: colors.primaryTint },
    value: { minWidth: 88 },
    slider: { height: sizes.touchTarget },
    highLabel: { textAlign: 'right' },
  });

export default RatingScale;
