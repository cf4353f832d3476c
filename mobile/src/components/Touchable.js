import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useThemedStyles } from '../theme/useTheme.js';

/**
 * The base of every control: a required accessibility label, a 48-point target, press feedback.
 * A control that shows several texts passes all of them as `label`, in order, because a screen
 * reader speaks the label in place of the content. Empty items are left out.
 */
const Touchable = ({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) => {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const labelText = [label].flat().filter(Boolean).join(', ');
  if (!labelText) throw new TypeError(`Touchable requires a non-empty label, received ${label}`);

  return (
    <Pressable
      role={role}
      aria-label={labelText}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
};

const createStyles = ({ sizes }) =>
  StyleSheet.create({
    target: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
    },
    dimmed: { opacity: 0.8 },
    scaled: { transform: [{ scale: 0.97 }] },
  });

export default Touchable;
