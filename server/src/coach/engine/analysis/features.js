import { extractWordFeatures } from '@stillspark/core';
import { findAffirmedEntries, findMatches } from './patterns.js';

export const KEYWORD_WEIGHTS = { strong: 2, weak: 1 };
const SITUATION_WEIGHT = 3;
const STEM_LENGTH = 4;
const SCORE_LEVELS = [1, 2, 3, 4, 5, 6];

/** Returns the lexicon's score for each topic that `words` or `situations` point to. */
export function scoreTopics(words, situations, script) {
  const scores = new Map();
  const addScore = (topicId, weight) => scores.set(topicId, (scores.get(topicId) ?? 0) + weight);
  for (const keyword of findAffirmedEntries(script.indexes.keywords, words, script.language)) {
    addScore(keyword.topicId, KEYWORD_WEIGHTS[keyword.strength]);
  }
  for (const { topicId } of situations) addScore(topicId, SITUATION_WEIGHT);
  return scores;
}

/**
 * Returns the topic features. The lexicon enters only as score levels, so a pattern that an
 * editor adds takes effect without retraining.
 */
export function extractTopicFeatures(words, scores) {
  const scoreFeatures = [...scores].flatMap(([topicId, score]) =>
    SCORE_LEVELS.filter((level) => score >= level).map((level) => `${topicId}>=${level}`),
  );
  const stems = words
    .filter((word) => word.length >= STEM_LENGTH)
    .map((word) => `${word.slice(0, STEM_LENGTH)}*`);
  return [...extractWordFeatures(words), ...stems, ...scoreFeatures];
}

export function findHints(words, script) {
  return [...new Set(findMatches(script.indexes.hints, words).map(({ entry }) => entry))];
}

/** Returns the restricted-topic features: the words, each of `hints` and each pair of them. */
export function extractRestrictedFeatures(words, hints) {
  const hintPairs = hints.flatMap((hint, index) =>
    hints.slice(index).map((otherHint) => `${hint.id}+${otherHint.id}`),
  );
  return [...extractWordFeatures(words), ...hintPairs];
}
