import { StyleSheet } from 'react-native';

import Icon from './Icon.js';
import Touchable from './Touchable.js';

const IconButton = ({ icon, color = 'text', style, ...touchableProps }) => (
  <Touchable
    style={[styles.button, touchableProps.isDisabled && styles.disabled, style]}
    {...touchableProps}
  >
    <Icon icon={icon} color={color} size={24} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: 0.35 },
});

export default IconButton;
