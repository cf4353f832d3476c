import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * Each option is `{ value, label, accessibilityLabel?, icon? }`. An icon replaces the visible label.
 * Pass `isInRow` inside a Row, where Yoga would let growing segments take the whole width.
 */
const SegmentedControl = ({ label, options, value, isInRow = false, onChange }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            style={[
              styles.segment,
              !isInRow && styles.growingSegment,
              isSelected && styles.selectedSegment,
            ]}
            onPress={() => onChange(option.value)}
          >
            {option.icon ? (
              <Icon icon={option.icon} color={color} size={20} />
            ) : (
              <AppText variant="label" color={color} isCentered>
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, isDark, radii, spacing }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      alignItems: 'center',
      paddingHorizontal: spacing.medium,
      borderWidth: spacing.tiny,
      borderColor: colors.surfaceMuted,
      borderRadius: radii.card,
    },
    growingSegment: { flexGrow: 1 },
    selectedSegment: { backgroundColor: isDark ? colors.background : colors.surface },
  });

export default SegmentedControl;
