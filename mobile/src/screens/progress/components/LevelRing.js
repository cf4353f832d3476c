import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import AppText from '../../../components/AppText.js';
import { useTheme } from '../../../theme/useTheme.js';

const RING_SIZE = 84;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const FILL_DURATION_MS = 700;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `fraction` is the progress from `level` to the next, from 0 to 1. */
const LevelRing = ({ level, fraction }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(withTiming(CIRCUMFERENCE * (1 - fraction), { duration: FILL_DURATION_MS }));
  }, [dashOffset, fraction]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.level', { level })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.gradientPill} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.spark}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText variant="caption" color="onGradientSecondary" maxFontSizeMultiplier={1}>
        {t('progress.level')}
      </AppText>
      <AppText variant="title" color="onGradient" maxFontSizeMultiplier={1.2}>
        {level}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default LevelRing;
