const SPARKS_PER_LEVEL = 100;

export function calculateLevel(sparkCount) {
  return Math.floor(sparkCount / SPARKS_PER_LEVEL) + 1;
}

/** Returns the progress from the current level to the next, from 0 to 1. */
export function calculateLevelFraction(sparkCount) {
  return (sparkCount % SPARKS_PER_LEVEL) / SPARKS_PER_LEVEL;
}

/** Returns the number of sparks still needed to reach `level`; 0 once it is reached. */
export function countSparksToLevel(sparkCount, level) {
  return Math.max(0, (level - 1) * SPARKS_PER_LEVEL - sparkCount);
}

export function isRewardUnlocked(reward, level) {
  return level >= reward.levelRequired;
}
