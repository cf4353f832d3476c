import { View } from 'react-native';
import Svg from 'react-native-svg';

import colorSchemes from '../theme/colors.json' with { type: 'json' };
import { REWARD_GRADIENTS } from '../theme/theme.js';
import BadgeDrawing from './artwork/BadgeDrawing.js';
import { BADGES } from './artwork/badges.js';
import { fillSpark, PALETTE } from './artwork/shapes.js';
import StickerDrawing from './artwork/StickerDrawing.js';
import { STICKERS } from './artwork/stickers.js';
import ThemeDrawing from './artwork/ThemeDrawing.js';

const FALLBACK_SHAPES = [fillSpark(PALETTE.gold, 32, 32, 25)];

function renderDrawing(rewardId) {
  if (rewardId === null) return <ThemeDrawing gradient={colorSchemes.light.brandGradient} />;
  if (Object.hasOwn(REWARD_GRADIENTS, rewardId))
    return <ThemeDrawing gradient={REWARD_GRADIENTS[rewardId]} />;
  if (Object.hasOwn(BADGES, rewardId)) return <BadgeDrawing badge={BADGES[rewardId]} />;
  if (Object.hasOwn(STICKERS, rewardId)) return <StickerDrawing shapes={STICKERS[rewardId]} />;
  return <StickerDrawing shapes={FALLBACK_SHAPES} />;
}

/**
 * A decorative picture of a reward. A null `rewardId` draws the default theme. A bundle or a backup
 * can be newer than the app, so an unknown id draws a plain spark.
 */
const RewardArtwork = ({ rewardId, size }) => (
  <View aria-hidden>
    <Svg
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {renderDrawing(rewardId)}
    </Svg>
  </View>
);

export default RewardArtwork;
