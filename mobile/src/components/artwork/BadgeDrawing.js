import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

const BadgeDrawing = ({ badge: { outline, background, rim, shapes } }) => {
  const clipId = useId();

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <Path d={outline} fill={background} />
      <G clipPath={`url(#${clipId})`}>
        {shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </G>
      <Path d={outline} stroke={rim} strokeWidth={3.5} />
    </>
  );
};

export default BadgeDrawing;
