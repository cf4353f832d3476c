import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/useTheme.js';

const END_POINTS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

/** Fills its parent. `name` is a gradient in the theme's colours. */
const Gradient = ({ name, direction = 'horizontal' }) => {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colors[name]}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default Gradient;
