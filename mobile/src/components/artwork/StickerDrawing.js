import { Path } from 'react-native-svg';

import { PALETTE } from './shapes.js';

const expandShapes = (shapes, color, margin) =>
  shapes.map(({ d, strokeWidth = 0 }) => ({
    d,
    stroke: color,
    strokeWidth: strokeWidth + 2 * margin,
  }));

/** Draws `shapes` on white die-cut paper. The grey edge keeps the paper visible on a white card. */
const StickerDrawing = ({ shapes }) =>
  [
    ...expandShapes(shapes, PALETTE.mist, 4.5),
    ...expandShapes(shapes, PALETTE.white, 3.5),
    ...shapes,
  ].map((shape, index) => <Path key={index} {...shape} />);

export default StickerDrawing;
