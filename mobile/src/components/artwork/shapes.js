// Artwork is drawn on a 64 × 64 canvas. A shape holds the props of an SVG path.

export const PALETTE = {
  white: '#FFFFFF',
  mist: '#D5DFEC',
  ink: '#22304F',
  navy: '#16295C',
  blue: '#1E74D0',
  cyan: '#31C6FE',
  sky: '#BFE6FF',
  teal: '#0C5560',
  mint: '#6FD99A',
  green: '#2FA565',
  cream: '#FFF3D1',
  gold: '#FFC53D',
  orange: '#FF8A3D',
  peach: '#FFC9A3',
  brown: '#A85A32',
  coral: '#F2566B',
  pink: '#FF9BB8',
  lilac: '#B9A2FF',
  violet: '#7A52E0',
  plum: '#55205F',
};

export const fillPath = (color, path, opacity = 1) => ({ d: path, fill: color, opacity });

export const strokePath = (color, strokeWidth, path) => ({ d: path, stroke: color, strokeWidth });

export const fillCircle = (color, x, y, radius, opacity) =>
  fillPath(
    color,
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`,
    opacity,
  );

/** A four-pointed star. */
export function fillSpark(color, x, y, radius) {
  const inset = radius / 8;
  return fillPath(
    color,
    `M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}` +
      `Q${x + inset} ${y + inset} ${x} ${y + radius}Q${x - inset} ${y + inset} ${x - radius} ${y}` +
      `Q${x - inset} ${y - inset} ${x} ${y - radius}z`,
  );
}
