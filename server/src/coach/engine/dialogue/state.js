import { completeStages, reopenStages } from './stages.js';

/** Fields that last for one reply unless its dialogue act sets them again. */
export const TRANSIENT_STATE = {
  candidateTopicId: null,
  candidateSituationId: null,
  candidateActionId: null,
  retryCount: 0,
  unrecognizedCount: 0,
};

export const INITIAL_STATE = {
  ...TRANSIENT_STATE,
  stageId: 'opening',
  topicId: null,
  situationId: null,
  personId: null,
  feelingId: null,
  valueId: null,
  actionId: null,
  timeId: null,
  path: null,
  restrictedTopicId: null,
  restrictedTurnCount: 0,
  needsAdult: false,
  hasSuggested: false,
  completedStages: [],
};

export const hasSpecificTopic = (state) => state.topicId !== null && state.topicId !== 'other';

/** Returns the current situation and topic, where known, the more specific first. */
export function listSubjects(state, script) {
  const subjects = [script.situations.get(state.situationId), script.topics.get(state.topicId)];
  return subjects.filter(Boolean);
}

/** Starts `topicId`. What the user said before any specific topic was known still applies. */
export function startTopic({ script, state, history }, topicId) {
  const topic = script.topics.get(topicId);
  const baseState = hasSpecificTopic(state) ? INITIAL_STATE : reopenStages(state, 'trusted_adult');
  return {
    ...baseState,
    topicId,
    path: topic.defaultPath ?? baseState.path,
    needsAdult: topic.needsAdult || baseState.needsAdult,
    hasSuggested: history.suggestedTopicIds.includes(topicId),
  };
}

export function findSituation(message, topicId) {
  return message.situations.find((situation) => situation.topicId === topicId);
}

export function setSituation(state, situation) {
  const needsAdult = state.needsAdult || situation.needsAdult;
  return completeStages({ ...state, situationId: situation.id, needsAdult }, 'situation');
}

/** Adds the situation, person and feeling in `message` to the slots that are still empty. */
export function fillSlots(state, message, script) {
  const personGroups = script.topics.get(state.topicId)?.personGroups ?? [];
  const person = message.people.find(({ group }) => personGroups.includes(group));
  const situation = findSituation(message, state.topicId);
  const isFeelingRelevant = message.feeling?.isPleasant === (state.topicId === 'positive');
  const isLastingLowMood = state.topicId === 'low_mood' && message.signals.has('lasting');
  // A person or situation that comes up later is more often an aside than the subject.
  const isIntake = !state.completedStages.includes('detail');

  const filledState = {
    ...state,
    personId: state.personId ?? (isIntake && person ? person.id : null),
    feelingId: state.feelingId ?? (isFeelingRelevant ? message.feeling.id : null),
    needsAdult:
      state.needsAdult || isLastingLowMood || message.situations.some((entry) => entry.needsAdult),
  };
  const answeredState = completeStages(
    filledState,
    ...(message.isDescriptive ? ['situation'] : []),
    ...(message.signals.has('own_feeling') ? ['feeling'] : []),
  );
  return situation && isIntake && state.situationId === null
    ? setSituation(answeredState, situation)
    : answeredState;
}
