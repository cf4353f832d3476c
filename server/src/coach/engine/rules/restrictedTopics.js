import { findMatches } from '../analysis/patterns.js';
import { askNextStage, askStage } from '../dialogue/acts.js';
import { findStageAnswer } from '../dialogue/reflections.js';
import { completeStages } from '../dialogue/stages.js';
import { fillSlots, INITIAL_STATE, startTopic } from '../dialogue/state.js';

const ACTIVE_TURN_COUNT = 3;

function isInsisting({ message }, restrictedTopic) {
  return findMatches(restrictedTopic.insistenceIndex, message.words).length > 0;
}

/** Answers "are you real" and doubts about the answer, then carries on where the user was. */
function discloseIdentity(turn, restrictedTopic) {
  const { state, message } = turn;
  const { restrictedCase } = message;
  if (!restrictedCase && !isInsisting(turn, restrictedTopic)) return null;

  // An earlier diagnosis, medication or dieting topic still restricts the plan.
  const restrictedTopicId = state.restrictedTopicId ?? restrictedTopic.id;
  const act = askNextStage({ ...state, restrictedTopicId }, [
    restrictedCase?.reflections,
    restrictedTopic.insistence.reflections,
  ]);
  return state.topicId === null ? { ...act, questions: restrictedCase?.questions } : act;
}

function stateLimit(turn, restrictedTopic) {
  const { script, state, message } = turn;
  // Good news is never the frame for a restricted topic: its questions would praise it.
  const keepsTopic = state.topicId !== null && state.topicId !== 'positive';
  const newTopicId =
    message.situations.find(({ topicId }) => topicId !== 'positive')?.topicId ?? 'other';
  const topicState = keepsTopic ? state : startTopic({ ...turn, state: INITIAL_STATE }, newTopicId);
  const nextState = {
    ...completeStages(fillSlots(topicState, message, script), 'situation', 'detail', 'feeling'),
    restrictedTopicId: restrictedTopic.id,
    restrictedTurnCount: 1,
    needsAdult: true,
  };
  const statements = [message.restrictedCase.reflections, restrictedTopic.insistence.reflections];
  return {
    ...askStage('restricted', nextState, statements),
    prefix: message.isSharedEntry ? script.transitions.entryPrefix : undefined,
    questions: message.restrictedCase.questions,
  };
}

/** Listens for two turns after the limit; the second asks about a trusted adult. */
function followUp(turn, restrictedTopic) {
  const { script, state, message } = turn;
  const { intent, restrictedCase } = message;
  const repeatsLimit =
    restrictedCase || intent?.effect === 'advise' || isInsisting(turn, restrictedTopic);
  if (!repeatsLimit && ['clarify', 'end', 'restart'].includes(intent?.effect)) return null;

  const feeling = message.feeling?.isPleasant ? null : message.feeling;
  const entries = repeatsLimit
    ? [restrictedTopic.insistence, restrictedCase]
    : [intent, findStageAnswer(turn, 'restricted'), ...message.cues, feeling];
  const statements = [
    ...entries.map((entry) => entry?.reflections),
    script.stages.get('restricted').acknowledgements,
  ];
  const restrictedTurnCount = state.restrictedTurnCount + 1;
  const nextState = { ...fillSlots(state, message, script), restrictedTurnCount };
  const { questions, adultQuestions } = restrictedTopic.followUp;

  return restrictedTurnCount < ACTIVE_TURN_COUNT
    ? { ...askStage('restricted', nextState, statements), questions }
    : { ...askStage('trusted_adult', nextState, statements), questions: adultQuestions };
}

export function respondToRestrictedTopic(turn) {
  const { script, state, message } = turn;
  const restrictedTopicId = message.restrictedCase?.restrictedTopicId ?? state.restrictedTopicId;
  if (restrictedTopicId === null) return null;

  const restrictedTopic = script.restrictedTopics.get(restrictedTopicId);
  if (!restrictedTopic.followUp) {
    return message.isSharedEntry ? null : discloseIdentity(turn, restrictedTopic);
  }
  if (state.stageId === 'restricted' && restrictedTopicId === state.restrictedTopicId) {
    return followUp(turn, restrictedTopic);
  }
  return message.restrictedCase ? stateLimit(turn, restrictedTopic) : null;
}
