import Svg, { Path } from 'react-native-svg';

/** The spark's outline, centred on (50, 39) with a radius of 22. */
export const SPARK_PATH = 'M50 17c2 14 8 20 22 22-14 2-20 8-22 22-2-14-8-20-22-22 14-2 20-8 22-22z';

/** Takes the props of a Lucide icon, so it works wherever one does. */
const SparkIcon = ({ size, color }) => (
  <Svg width={size} height={size} viewBox="27 16 46 46">
    <Path d={SPARK_PATH} fill={color} />
  </Svg>
);

export default SparkIcon;
