import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme.js';
import Gradient from './Gradient.js';
import { SPARK_PATH } from './SparkIcon.js';

/** A spark above still water. `hasBackground` draws it on the app icon's rounded square. */
const Logo = ({ size, hasBackground = true }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.logo, { borderRadius: size * 0.26 }]}>
      {hasBackground && <Gradient name="brandGradient" direction="diagonal" />}
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={SPARK_PATH} fill={colors.spark} />
          <Path
            d="M28 70h44M39 80h22"
            stroke={colors.onGradient}
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ logo: { alignSelf: 'center', overflow: 'hidden' } });

export default Logo;
