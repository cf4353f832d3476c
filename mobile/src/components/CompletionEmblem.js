import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useDevice } from '../hooks/useDevice.js';
import { useThemedStyles } from '../theme/useTheme.js';
import Gradient from './Gradient.js';
import Icon from './Icon.js';
import SparkIcon from './SparkIcon.js';

const TILE_SIZE = 124;
const BADGE_SIZE = 46;
const SPRING = { duration: 700, dampingRatio: 0.55 };

// Where each spark comes to rest, relative to the centre.
const SPARKS = [
  { x: -104, y: -42, size: 22 },
  { x: -88, y: 50, size: 13 },
  { x: -58, y: -82, size: 11 },
  { x: 102, y: 38, size: 18 },
  { x: 112, y: -22, size: 11 },
];

const EmittedSpark = ({ x, y, size, progress }) => {
  const styles = useThemedStyles(createStyles);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { scale: progress.get() },
    ],
  }));

  return (
    <Animated.View style={[styles.spark, motionStyle]}>
      <Icon icon={SparkIcon} color="spark" size={size} />
    </Animated.View>
  );
};

/** Marks something as finished. On mounting it plays one spring and one haptic. */
const CompletionEmblem = ({ icon = Check }) => {
  const { haptics } = useDevice();
  const styles = useThemedStyles(createStyles);
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.5 + progress.get() / 2 }] }));

  useEffect(() => {
    progress.set(withSpring(1, SPRING));
    haptics.playImpact();
  }, [haptics, progress]);

  return (
    <View aria-hidden style={[styles.centered, styles.container]}>
      {SPARKS.map((spark) => (
        <EmittedSpark key={spark.x} {...spark} progress={progress} />
      ))}
      <Animated.View style={[styles.centered, styles.emblem, scaleStyle]}>
        <View style={[StyleSheet.absoluteFill, styles.tile]}>
          <Gradient name="accentGradient" direction="diagonal" />
        </View>
        <Icon icon={icon} color="onGradient" size={60} />
        <View style={[styles.centered, styles.badge]}>
          <Icon icon={SparkIcon} color="onSpark" size={22} />
        </View>
      </Animated.View>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    centered: { alignItems: 'center', justifyContent: 'center' },
    container: { alignSelf: 'stretch', paddingVertical: spacing.gutter },
    emblem: { width: TILE_SIZE, height: TILE_SIZE },
    tile: { overflow: 'hidden', borderRadius: radii.pill, transform: [{ rotate: '6deg' }] },
    badge: {
      position: 'absolute',
      top: -spacing.large,
      right: -spacing.gutter,
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      borderWidth: 3,
      borderColor: colors.practiceGradient[0],
      borderRadius: BADGE_SIZE / 2,
      backgroundColor: colors.spark,
    },
    spark: { position: 'absolute' },
  });

export default CompletionEmblem;
