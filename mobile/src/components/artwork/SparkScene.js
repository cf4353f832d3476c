import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';
import { SPARK_PATH } from '../SparkIcon.js';

const STARS = [
  { cx: 34, cy: 70, r: 1.4, opacity: 0.5 },
  { cx: 78, cy: 22, r: 1.8, opacity: 0.8 },
  { cx: 62, cy: 146, r: 1.2, opacity: 0.4 },
  { cx: 250, cy: 14, r: 1.2, opacity: 0.5 },
  { cx: 284, cy: 128, r: 1.4, opacity: 0.5 },
  { cx: 312, cy: 56, r: 2, opacity: 0.8 },
];

const RIPPLES = [
  { rx: 92, ry: 27, opacity: 0.5 },
  { rx: 132, ry: 41, opacity: 0.28 },
  { rx: 172, ry: 55, opacity: 0.13 },
];

/** The logo as a scene: a spark at night, above still water. It scales to the free height. */
const SparkScene = () => {
  const { colors } = useTheme();
  const glowId = useId();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 350 290" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor={colors.spark} stopOpacity="0.4" />
            <Stop offset="0.45" stopColor={colors.decorativeAccent} stopOpacity="0.13" />
            <Stop offset="1" stopColor={colors.decorativeAccent} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        {STARS.map((star) => (
          <Circle key={star.cx} fill={colors.onGradient} {...star} />
        ))}
        <Circle cx="175" cy="120" r="120" fill={`url(#${glowId})`} />
        {RIPPLES.map((ripple) => (
          <Ellipse
            key={ripple.rx}
            cx="175"
            cy="230"
            fill={colors.decorativeAccent}
            fillOpacity="0.16"
            stroke={colors.decorativeAccent}
            strokeWidth="1.5"
            {...ripple}
          />
        ))}
        <Path d={SPARK_PATH} fill={colors.spark} transform="translate(35 11) scale(2.8)" />
        <Path
          d="M127 222h96M151 240h48"
          stroke={colors.onGradient}
          strokeWidth="8"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 120, maxHeight: 310 } });

export default SparkScene;
