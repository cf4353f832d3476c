import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../theme/useTheme.js';
import { TICK_INTERVAL_MS } from '../hooks/useBreathingTimer.js';

const MAX_SIZE = 320;
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;
const MIN_SCALE = 0.76;
const MIN_OPACITY = 0.45;
// Longer than a tick, so the circle is still moving when its next target arrives.
const TIMING = { duration: TICK_INTERVAL_MS * 1.5, easing: Easing.linear };

/** Rings that grow with `expansion` (0 to 1). With reduced motion they brighten instead. */
const BreathingCircle = ({ expansion, children }) => {
  const { decorativeAccent } = useTheme().colors;
  const isMotionReduced = useReducedMotion();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  const ringStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: MIN_OPACITY + (1 - MIN_OPACITY) * expansion }
      : { transform: [{ scale: withTiming(MIN_SCALE + (1 - MIN_SCALE) * expansion, TIMING) }] },
  );

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, ringStyle]}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={50} fill={decorativeAccent} fillOpacity={0.08} />
          <Circle r={43} fill={decorativeAccent} fillOpacity={0.1} />
          <Circle r={36} fill={decorativeAccent} fillOpacity={0.12} stroke={decorativeAccent} />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

export default BreathingCircle;
