import { fillCircle, fillPath, fillSpark, PALETTE, strokePath } from './shapes.js';

const { blue, brown, coral, cream, cyan, gold, ink, lilac, mint, navy } = PALETTE;
const { orange, peach, plum, sky, teal, violet, white } = PALETTE;

const CIRCLE = 'M3 32a29 29 0 1 0 58 0 29 29 0 1 0-58 0z';
const SHIELD = 'M32 3c8 4 16 6 25 6v22c0 15-11 25-25 30C18 56 7 46 7 31V9c9 0 17-2 25-6z';
const ARCH = 'M8 55V27a24 24 0 0 1 48 0v28q0 6-6 6H14q-6 0-6-6z';
const HEXAGON = 'M32 3l26 14.5v29L32 61 6 46.5v-29z';
const OCTAGON = 'M20 4h24l16 16v24L44 60H20L4 44V20z';
const ROSETTE =
  'M22 8Q32-2 42 8q14 0 14 14 10 10 0 20 0 14-14 14-10 10-20 0Q8 56 8 42-2 32 8 22 8 8 22 8z';

/** Each badge by reward id. Its `shapes` are clipped to its `outline`. */
export const BADGES = {
  'first-spark': {
    outline: CIRCLE,
    background: blue,
    rim: cyan,
    shapes: [
      fillCircle(cyan, 32, 27, 15, 0.3),
      fillSpark(gold, 32, 27, 16),
      fillSpark(white, 47, 19, 3.5),
      fillCircle(white, 15, 35, 1.2),
      strokePath(white, 2.5, 'M21 47.5h22M27 53h10'),
    ],
  },
  'steady-flame': {
    outline: SHIELD,
    background: plum,
    rim: orange,
    shapes: [
      strokePath(brown, 4, 'M23 46l18 5M41 46l-18 5'),
      fillPath(orange, 'M31 11c9 6 14 14 14 22a13 13 0 0 1-26 0q0-7 5-11 0 4 3 5c3-5 5-10 4-16z'),
      fillPath(gold, 'M33 26c4 4 6 8 6 12a7 7 0 0 1-14 0c0-5 6-6 8-12z'),
      fillPath(cream, 'M32 36c5 5 3 9 0 9s-5-4 0-9z'),
    ],
  },
  lantern: {
    outline: ARCH,
    background: teal,
    rim: mint,
    shapes: [
      fillCircle(mint, 32, 37, 19, 0.2),
      strokePath(cream, 1.8, 'M32 3v10M28 20v-3a4 4 0 0 1 8 0v3'),
      fillPath(gold, 'M22 26h20l-2 22H24z'),
      fillPath(white, 'M32 31c7 7 4 13 0 13s-7-6 0-13z'),
      fillPath(orange, 'M19 27l8-8h10l8 8zM23 48h18l2 4H21z'),
      fillSpark(cream, 15.5, 37, 2.5),
      fillSpark(cream, 48.5, 41, 2.5),
    ],
  },
  'wave-rider': {
    outline: CIRCLE,
    background: sky,
    rim: blue,
    shapes: [
      fillCircle(gold, 47, 20, 5),
      fillPath(white, 'M28 10q12 7 15 21l-12 3zM26 15l3 19.5L17 37z'),
      fillPath(cyan, 'M0 44q9-8 19-2t23-2 22 0v24H0z'),
      fillPath(coral, 'M15 39.5l32-7Q46 44 35 46t-20-6.5z'),
      fillPath(blue, 'M0 46q10 6 20 1t22-2 22 0v19H0z'),
      strokePath(white, 1.8, 'M23 53q3-2.5 6 0t6 0 6 0'),
    ],
  },
  'true-north': {
    outline: OCTAGON,
    background: teal,
    rim: gold,
    shapes: [
      fillCircle(cream, 32, 32, 21),
      strokePath(brown, 1.6, 'M19.5 19.5l3 3M44.5 19.5l-3 3M19.5 44.5l3-3M44.5 44.5l-3-3'),
      fillPath(gold, 'M14 32l18-5 18 5-18 5z'),
      fillPath(coral, 'M32 13l6 19H26z'),
      fillPath(ink, 'M32 51l6-19H26z'),
      fillCircle(white, 32, 32, 2.6),
    ],
  },
  lighthouse: {
    outline: ARCH,
    background: navy,
    rim: coral,
    shapes: [
      fillPath(gold, 'M32 22L0 12v20zM32 22l32-10v20z', 0.6),
      fillPath(white, 'M27 27h10l3 27H24z'),
      fillPath(coral, 'M26.4 32h11.2l.6 6H25.8zM25.1 44h13.8l.7 6H24.4zM25 18l7-7 7 7z'),
      fillPath(cream, 'M27.5 18h9v8h-9z'),
      strokePath(white, 2, 'M25 26.5h14'),
      fillPath(blue, 'M0 53q8-5 16 0t16 0 16 0 16 0v11H0z'),
      fillSpark(gold, 47, 39, 2.8),
      fillCircle(white, 16, 40, 1),
    ],
  },
  summit: {
    outline: HEXAGON,
    background: peach,
    rim: violet,
    shapes: [
      fillCircle(cream, 18, 28, 6),
      fillPath(lilac, 'M0 52l15-16 12 12 21-17 16 19v14H0z'),
      fillPath(plum, 'M32 24l25 40H7z'),
      fillPath(white, 'M32 24l8.7 14-5.2-2-3.5 4-3.5-4-5.2 2z'),
      fillPath(coral, 'M32 11.5l11 4-11 4z'),
      strokePath(plum, 1.6, 'M32 24V11.5'),
    ],
  },
  constellation: {
    outline: ROSETTE,
    background: navy,
    rim: gold,
    shapes: [
      fillCircle(violet, 32, 32, 20, 0.35),
      strokePath(lilac, 1.2, 'M14 25l11-3 7 10-1 13 14-1 3-14-16 2'),
      fillSpark(white, 14, 25, 4),
      fillSpark(white, 25, 22, 4),
      fillSpark(white, 32, 32, 4.5),
      fillSpark(white, 31, 45, 4),
      fillSpark(white, 45, 44, 4),
      fillSpark(white, 48, 30, 4),
      fillSpark(gold, 39, 17, 6),
      fillCircle(gold, 18, 42, 1.2),
    ],
  },
};
