import { StyleSheet } from 'react-native';

import Pill from './Pill.js';
import Touchable from './Touchable.js';

/** A Pill as a control. With `role` 'radio' or 'checkbox', pass `isChecked`. */
const Chip = ({
  label,
  accessibilityLabel = label,
  tone = 'neutral',
  icon,
  isChecked,
  maxFontScale,
  ...touchableProps
}) => (
  <Touchable
    label={accessibilityLabel}
    aria-checked={isChecked}
    style={styles.target}
    {...touchableProps}
  >
    <Pill
      text={label}
      icon={icon}
      tone={isChecked ? 'selected' : tone}
      maxFontScale={maxFontScale}
    />
  </Touchable>
);

const styles = StyleSheet.create({ target: { paddingVertical: 3 } });

export default Chip;
