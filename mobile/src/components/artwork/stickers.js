import { fillCircle, fillPath, fillSpark, PALETTE, strokePath } from './shapes.js';

const { blue, brown, coral, cream, cyan, gold, green, ink, lilac, mint } = PALETTE;
const { orange, peach, pink, sky, violet, white } = PALETTE;

const STAR_PATH =
  'M32 10l7.3 13.4 14.6 2.7-10.2 11.2 1.8 15.3L32 46l-13.5 6.6 1.8-15.3L10.1 26.1l14.6-2.7z';

const drawSmile = (x, y) => [
  fillCircle(ink, x - 5, y, 1.7),
  fillCircle(ink, x + 5, y, 1.7),
  strokePath(ink, 1.6, `M${x - 2.5} ${y + 3.5}q2.5 2.6 5 0`),
];

/** The shapes of each sticker, back to front, by reward id. */
export const STICKERS = {
  star: [
    fillPath(gold, STAR_PATH),
    strokePath(gold, 6, STAR_PATH),
    fillCircle(orange, 23, 36, 2.5, 0.6),
    fillCircle(orange, 41, 36, 2.5, 0.6),
    ...drawSmile(32, 32),
  ],
  sprout: [
    strokePath(green, 3, 'M32 37V27q0-5 5-9'),
    fillPath(mint, 'M33 23C32 11 41 6 53 7c1 11-7 18-20 16z'),
    fillPath(green, 'M32 29C20 31 12 25 12 15c11-1 20 3 20 14z'),
    strokePath(green, 1.6, 'M33 23l11-9'),
    fillPath(peach, 'M19 39h26l-3 16q-.6 3-4 3H26q-3.4 0-4-3z'),
    strokePath(orange, 6, 'M19 38h26'),
    ...drawSmile(32, 47.5),
  ],
  'rain-cloud': [
    fillPath(white, 'M19 40h29l-4 12H16z'),
    fillPath(sky, 'M17 41a10.5 10.5 0 0 1-1-21 14 14 0 0 1 27-3c19-1 20 24 3 24z'),
    strokePath(blue, 3.5, 'M20 47l-2 5M33 47l-3 8.5M45 47l-2 5'),
    strokePath(ink, 1.6, 'M22 27q2.5 3 5 0M35 27q2.5 3 5 0M29.5 33.5h3'),
    fillCircle(pink, 20, 32.5, 2.4),
    fillCircle(pink, 42, 32.5, 2.4),
  ],
  moon: [
    fillCircle(violet, 32, 32, 26.5),
    fillPath(gold, 'M29 11a21.3 21.3 0 1 0 23 28A18.5 18.5 0 0 1 29 11z'),
    strokePath(ink, 1.6, 'M16 32q2.5 3.5 6 1M24 44q4 3 8 .5'),
    fillCircle(orange, 18.5, 40, 2.6, 0.6),
    fillSpark(white, 42, 20, 7.5),
    fillSpark(lilac, 36, 31, 3.5),
    fillCircle(white, 50, 30, 1.2),
  ],
  headphones: [
    fillPath(white, 'M13 50V30a19 19 0 0 1 38 0v20z'),
    strokePath(violet, 5, 'M12 38v-8a20 20 0 0 1 40 0v8'),
    strokePath(lilac, 7, 'M23 12.2a20 20 0 0 1 18 0'),
    fillPath(violet, 'M17 33v21C3 54 3 33 17 33zM47 33v21c14 0 14-21 0-21z'),
    strokePath(pink, 6, 'M18.5 34v19M45.5 34v19'),
    strokePath(ink, 2, 'M33 40V26q1 3.5 5 4'),
    fillCircle(ink, 30.3, 40, 3.7),
  ],
  'paper-plane': [
    strokePath(coral, 2.4, 'M20 44l-3 3M13.5 50l-2.5 1.5M7.5 53H7'),
    fillPath(blue, 'M23 35l4 15 9-9L57 9z'),
    fillPath(sky, 'M57 9L7 27l16 8z'),
    fillPath(cyan, 'M57 9L30 39l18 12z'),
  ],
  'warm-mug': [
    fillPath(white, 'M20 10h18v17H20z'),
    strokePath(peach, 2.6, 'M21 20c-4-4 4-6 0-10M29 19c-4-5 4-7 0-12M37 20c-4-4 4-6 0-10'),
    strokePath(coral, 4.5, 'M46 32c13-2 13 16-1 15'),
    fillPath(pink, 'M11 27h36v18q0 13-13 13H24q-13 0-13-13z'),
    fillPath(coral, 'M11 27a18 4.5 0 1 0 36 0 18 4.5 0 1 0-36 0z'),
    fillPath(brown, 'M14.5 27.3a14.5 2.5 0 1 0 29 0 14.5 2.5 0 1 0-29 0z'),
    ...drawSmile(29, 42),
  ],
  rainbow: [
    fillPath(white, 'M22 32h20v20H22z'),
    strokePath(coral, 5, 'M11 42v-6a21 21 0 0 1 42 0v6'),
    strokePath(gold, 5, 'M15.5 42v-6a16.5 16.5 0 0 1 33 0v6'),
    strokePath(mint, 5, 'M20 42v-6a12 12 0 0 1 24 0v6'),
    strokePath(violet, 4.5, 'M24.3 42v-6a7.7 7.7 0 0 1 15.4 0v6'),
    fillPath(sky, 'M10 52a5 5 0 0 1 0-10 7 7 0 0 1 13.5 0 5 5 0 1 1 0 10z'),
    fillPath(sky, 'M40.5 52a5 5 0 0 1 0-10A7 7 0 0 1 54 42a5 5 0 1 1 0 10z'),
  ],
  planet: [
    strokePath(orange, 3.5, 'M8 41c-3-8 45-26 48-18'),
    fillCircle(violet, 32, 32, 18),
    fillCircle(lilac, 26, 24, 4),
    fillCircle(lilac, 38, 22, 2),
    fillCircle(lilac, 38, 44, 2.6),
    fillCircle(cream, 33, 30, 1.3),
    strokePath(gold, 3.5, 'M8 41c3 8 51-10 48-18'),
    fillSpark(gold, 13, 15, 6),
    fillSpark(cyan, 51, 49, 5),
  ],
};
