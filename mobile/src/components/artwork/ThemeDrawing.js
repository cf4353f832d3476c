import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { fillSpark, PALETTE, strokePath } from './shapes.js';

/** A miniature of Home in the colours of `gradient`. */
const ThemeDrawing = ({ gradient }) => {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={gradient[0]} />
          <Stop offset="1" stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect
        x={4}
        y={4}
        width={56}
        height={56}
        rx={16}
        fill={`url(#${gradientId})`}
        stroke={PALETTE.white}
        strokeOpacity={0.3}
      />
      <Path {...strokePath(PALETTE.white, 4, 'M16 19h16')} />
      <Path {...strokePath(PALETTE.gold, 3, 'M15.5 27h9')} />
      <Path {...fillSpark(PALETTE.gold, 45, 21, 7)} />
      <Rect x={14} y={35} width={16} height={15} rx={5} fill={PALETTE.white} opacity={0.35} />
      <Rect x={34} y={35} width={16} height={15} rx={5} fill={PALETTE.white} />
    </>
  );
};

export default ThemeDrawing;
