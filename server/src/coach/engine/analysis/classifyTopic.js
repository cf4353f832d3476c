import { createLinearClassifier } from '@stillspark/core';
import topicModel from './topic.model.json' with { type: 'json' };
import { extractTopicFeatures, KEYWORD_WEIGHTS, scoreTopics } from './features.js';

// The more the lexicon supports a topic, the less certain the classifier has to be.
const MIN_PROBABILITIES_BY_SCORE = [0.7, 0.4, 0.25];

const classifier = createLinearClassifier(topicModel);

/** Mistaking a problem for good news is the worst error, so any sign of trouble rules it out. */
function allowsGoodNews({ feeling, signals }, scores) {
  return (
    scores.get('positive') >= KEYWORD_WEIGHTS.strong &&
    !signals.has('trouble') &&
    feeling?.isPleasant !== false
  );
}

/** Returns `topicId` when confident, and `candidateTopicId` when a topic is worth confirming. */
export function classifyTopic(words, slots, script) {
  const scores = scoreTopics(words, slots.situations, script);
  const predictions = classifier
    .predictLabels(extractTopicFeatures(words, scores))
    .filter(({ label }) => label !== 'positive' || allowsGoodNews(slots, scores));
  const findSituationTopic = (situations) =>
    predictions.find(({ label }) => situations.some(({ topicId }) => topicId === label))?.label;

  const { label, probability } = predictions.find((prediction) => prediction.label !== 'other');
  const score = scores.get(label) ?? 0;
  const minProbability = MIN_PROBABILITIES_BY_SCORE[score] ?? MIN_PROBABILITIES_BY_SCORE.at(-1);
  // Wrongly offering condolences is worse than asking, so a priority topic needs a strong keyword.
  const isConfident =
    probability >= minProbability &&
    (score >= KEYWORD_WEIGHTS.strong || !script.topics.get(label).takesPriority);
  const topicId =
    findSituationTopic(slots.situations.filter(({ takesPriority }) => takesPriority)) ??
    (isConfident ? label : findSituationTopic(slots.situations));

  return {
    topicId: topicId ?? null,
    candidateTopicId: probability >= minProbability / 2 ? label : null,
  };
}
