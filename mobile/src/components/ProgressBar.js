import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme.js';

const FILL_DURATION_MS = 600;

/** `fraction` is from 0 to 1. `color` and `trackColor` are keys of the theme's colours. */
const ProgressBar = ({ label, fraction, color = 'primary', trackColor = 'divider' }) => {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  const animatedPercentage = useSharedValue(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));

  useEffect(() => {
    animatedPercentage.set(withTiming(percentage, { duration: FILL_DURATION_MS }));
  }, [animatedPercentage, percentage]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: 'hidden' } });

export default ProgressBar;
