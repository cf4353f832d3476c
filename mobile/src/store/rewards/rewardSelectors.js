import { createSelector } from '@reduxjs/toolkit';
import { countSparksToLevel, isRewardUnlocked } from '@stillspark/core';

import { selectRewards } from '../content/contentSlice.js';
import { selectSettings } from '../settingsSlice.js';
import { selectProgress } from '../sparks/sparksSlice.js';

/** Returns every reward in level order, with `isUnlocked` and `remainingSparks`. */
export const selectRewardStates = createSelector(
  [selectRewards, selectProgress],
  (rewards, { level, sparkCount }) =>
    rewards
      .map((reward) => ({
        ...reward,
        isUnlocked: isRewardUnlocked(reward, level),
        remainingSparks: countSparksToLevel(sparkCount, reward.levelRequired),
      }))
      .sort((first, second) => first.levelRequired - second.levelRequired),
);

/** Returns null once every reward is unlocked. */
export const selectNextReward = (state) =>
  selectRewardStates(state).find((reward) => !reward.isUnlocked) ?? null;

/**
 * Returns `{ level, reward, isCelebrated }` for a level that the user has not acknowledged, or null.
 * `reward` is the latest one unlocked since the acknowledged level, or null.
 */
export const selectLevelUp = createSelector(
  [selectProgress, selectSettings, selectRewardStates],
  ({ level }, { acknowledgedLevel, celebratedLevel }, rewards) => {
    if (level <= acknowledgedLevel) return null;
    const newRewards = rewards.filter(
      (reward) => reward.isUnlocked && reward.levelRequired > acknowledgedLevel,
    );
    return { level, reward: newRewards.at(-1) ?? null, isCelebrated: level <= celebratedLevel };
  },
);
