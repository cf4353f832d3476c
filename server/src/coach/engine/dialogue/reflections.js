import { findAffirmedEntries } from '../analysis/patterns.js';

const TOPIC_CUE_STAGES = ['situation', 'detail', 'feeling', 'hardest', 'thought', 'path'];

/** Returns the authored answer to `stageId` that the message gives, or undefined. */
export function findStageAnswer({ script, message }, stageId) {
  const { answerIndex } = script.stages.get(stageId);
  return findAffirmedEntries(answerIndex, message.words, script.language)[0];
}

export function findTopicCues({ script, state, message }) {
  const topic = script.topics.get(state.topicId);
  return topic ? findAffirmedEntries(topic.cueIndex, message.words, script.language) : [];
}

function listCues(turn) {
  const { script, state, message } = turn;
  // A topic's cues are written as answers to its own questions, so they would misread an opener.
  const topicCues = TOPIC_CUE_STAGES.includes(state.stageId) ? findTopicCues(turn) : [];
  if (state.topicId === 'positive') return topicCues;

  const generalCues = message.cues.filter(({ isMinor }) => !isMinor);
  return script.topics.get(state.topicId)?.takesPriority
    ? [...topicCues, ...generalCues]
    : [...generalCues, ...topicCues];
}

/** Returns groups of reflections for what the message adds, the most specific first. */
export function listReflections(turn) {
  const { state, message } = turn;
  const isGoodNews = state.topicId === 'positive';
  const situation = message.situations.find(
    ({ id, topicId }) =>
      state.stageId !== 'unsaid' &&
      id !== state.situationId &&
      (topicId === 'positive') === isGoodNews &&
      [state.topicId, message.topicId].includes(topicId),
  );
  const feeling = message.feeling?.isPleasant === isGoodNews ? message.feeling : null;
  const cues = listCues(turn);
  const selectReflections = (...entries) =>
    entries.filter(Boolean).map(({ reflections }) => reflections);

  if (state.stageId === 'feeling') return selectReflections(message.feeling, ...cues, situation);
  const isFirstSituation = state.situationId === null && situation?.topicId === state.topicId;
  return isFirstSituation
    ? selectReflections(situation, ...cues, feeling)
    : selectReflections(...cues, situation, feeling);
}
