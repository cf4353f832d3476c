import { findAffirmedEntries } from '../analysis/patterns.js';

/** Returns the authored answer to `stageId` that the message gives, or undefined. */
export function findStageAnswer({ script, message }, stageId) {
  const { answerIndex } = script.stages.get(stageId);
  return findAffirmedEntries(answerIndex, message.words, script.language)[0];
}

/** Returns groups of reflections for what the message adds, the most specific first. */
export function listReflections({ state, message }) {
  const isGoodNews = state.topicId === 'positive';
  const situation = message.situations.find(
    ({ id, topicId }) =>
      id !== state.situationId &&
      (topicId === 'positive') === isGoodNews &&
      [state.topicId, message.topicId].includes(topicId),
  );
  const feeling = message.feeling?.isPleasant === isGoodNews ? message.feeling : null;
  const cues = isGoodNews ? [] : message.cues;

  let entries = [...cues, situation, feeling];
  if (state.stageId === 'feeling') entries = [message.feeling, ...cues, situation];
  else if (state.situationId === null) entries = [situation, ...cues, feeling];
  return entries.filter(Boolean).map(({ reflections }) => reflections);
}
