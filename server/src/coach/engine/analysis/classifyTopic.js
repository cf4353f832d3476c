import { createLinearClassifier } from '@stillspark/core';
import topicModel from './topic.model.json' with { type: 'json' };
import { extractTopicFeatures, KEYWORD_WEIGHTS, scoreTopics } from './features.js';

// The more the lexicon supports a topic, the less certain the classifier has to be.
const MIN_PROBABILITIES_BY_SCORE = [0.65, 0.5, 0.35];
const CANDIDATE_MARGIN = 0.2;
// The classifier is overconfident about one or two words. The count includes `^` and `$`.
const MIN_WORDS_WITHOUT_KEYWORD = 5;

const classifier = createLinearClassifier(topicModel);

/** Mistaking a problem for good news is the worst error, so any sign of trouble rules it out. */
function allowsGoodNews({ feeling, signals }) {
  return !signals.has('trouble') && !signals.has('health') && feeling?.isPleasant !== false;
}

/** Returns `topicId` when confident, and `candidateTopicId` when a topic is worth confirming. */
export function classifyTopic(words, slots, script) {
  const scores = scoreTopics(words, slots.situations, script);
  const predictions = classifier
    .predictLabels(extractTopicFeatures(words, scores))
    .filter(({ label }) => label !== 'positive' || allowsGoodNews(slots));
  const findSituationTopic = (situations) =>
    predictions.find(({ label }) => situations.some(({ topicId }) => topicId === label))?.label;

  const { label, probability } = predictions.find((prediction) => prediction.label !== 'other');
  const score = scores.get(label) ?? 0;
  const minProbability = MIN_PROBABILITIES_BY_SCORE[score] ?? MIN_PROBABILITIES_BY_SCORE.at(-1);
  // Wrong congratulations or condolences are worse than asking, so both need a strong keyword.
  const needsKeyword =
    label === 'positive' ||
    script.topics.get(label).takesPriority ||
    words.length < MIN_WORDS_WITHOUT_KEYWORD;
  const isConfident =
    probability >= minProbability && (!needsKeyword || score >= KEYWORD_WEIGHTS.strong);
  const topicId =
    findSituationTopic(slots.situations.filter(({ takesPriority }) => takesPriority)) ??
    (isConfident ? label : findSituationTopic(slots.situations));

  return {
    topicId: topicId ?? null,
    candidateTopicId: probability >= minProbability - CANDIDATE_MARGIN ? label : null,
  };
}
