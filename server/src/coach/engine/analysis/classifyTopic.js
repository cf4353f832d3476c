import { createLinearClassifier } from '@stillspark/core';
import topicModel from './topic.model.json' with { type: 'json' };
import { extractTopicFeatures, scoreTopics } from './topicFeatures.js';

const MIN_CONFIDENT_PROBABILITY = 0.5;
const MIN_CANDIDATE_PROBABILITY = 0.25;

const classifier = createLinearClassifier(topicModel);

/** Mistaking a problem for good news is the worst error, so any sign of trouble rules it out. */
function allowsGoodNews({ feeling, signals }, scores) {
  return scores.get('positive') >= 2 && !signals.has('trouble') && feeling?.isPleasant !== false;
}

/** Returns `topicId` when confident, and `candidateTopicId` when a topic is worth confirming. */
export function classifyTopic(words, slots, script) {
  const scores = scoreTopics(words, slots.situations, script);
  const { label, probability } = classifier
    .predictLabels(extractTopicFeatures(words, scores))
    .find((prediction) => prediction.label !== 'positive' || allowsGoodNews(slots, scores));
  if (label === 'other') return { topicId: null, candidateTopicId: null };

  const hasSituation = slots.situations.some(({ topicId }) => topicId === label);
  return {
    topicId: hasSituation || probability >= MIN_CONFIDENT_PROBABILITY ? label : null,
    candidateTopicId: probability >= MIN_CANDIDATE_PROBABILITY ? label : null,
  };
}
