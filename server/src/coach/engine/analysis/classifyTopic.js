import { findAffirmedEntries } from './patterns.js';

const KEYWORD_WEIGHTS = { strong: 2, weak: 1 };
const SITUATION_WEIGHT = 3;
const MIN_CONFIDENT_SCORE = 2;

export function classifyTopic(words, slots, script) {
  const scores = new Map();
  const addScore = (topicId, weight) => scores.set(topicId, (scores.get(topicId) ?? 0) + weight);
  for (const keyword of findAffirmedEntries(script.indexes.keywords, words, script.language)) {
    addScore(keyword.topicId, KEYWORD_WEIGHTS[keyword.strength]);
  }
  for (const { topicId } of slots.situations) addScore(topicId, SITUATION_WEIGHT);

  const [best] = [...scores].sort((first, second) => second[1] - first[1]);
  if (!best) return { topicId: null, candidateTopicId: null };
  return { topicId: best[1] >= MIN_CONFIDENT_SCORE ? best[0] : null, candidateTopicId: best[0] };
}
