import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../theme/useTheme.js';

const OPEN_EYES = 'M17.5 19v2M30.5 19v2';

// The eyes and the mouth of moods 1 to 5, on a 48 × 48 canvas.
const FACE_PATHS = [
  'M14 21.5l5.5-2.5M34 21.5L28.5 19M17 33q7-8 14 0',
  `${OPEN_EYES}M18 31.5q6-4 12 0`,
  `${OPEN_EYES}M18 30h12`,
  `${OPEN_EYES}M17 28.5q7 6.5 14 0`,
  'M14 20q3-4.5 6 0M28 20q3-4.5 6 0M16 27h16a8 8 0 0 1-16 0z',
];

const MoodFace = ({ mood, isSelected }) => {
  const { colors } = useTheme();
  const color = colors.moods[mood - 1];

  return (
    <View aria-hidden>
      <Svg width={48} height={48} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={23} fill={color} fillOpacity={isSelected ? 1 : 0.14} />
        <Path
          d={FACE_PATHS[mood - 1]}
          fill="none"
          stroke={isSelected ? colors.surface : color}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export default MoodFace;
