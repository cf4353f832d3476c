import { askNextStage, askStage } from '../dialogue/acts.js';
import { listReflections } from '../dialogue/reflections.js';
import { FINAL_STAGES } from '../dialogue/stages.js';
import {
  fillSlots,
  hasSpecificTopic,
  INITIAL_STATE,
  setSituation,
  startTopic,
} from '../dialogue/state.js';
import { findRequestedPath } from './paths.js';

/** Starts `topicId` and reflects what the message says about it. */
export function openTopic(turn, topicId) {
  const { script, message } = turn;
  const topic = script.topics.get(topicId);
  const state = startTopic(turn, topicId);
  const situation = message.situations.find((entry) => entry.topicId === topicId);
  const statements = [
    situation?.reflections,
    ...(topic.takesPriority
      ? []
      : listReflections({ ...turn, state: { ...state, stageId: 'opening' } })),
    topic.reflections,
  ];
  const path = findRequestedPath(message) ?? state.path;
  return askNextStage(fillSlots({ ...state, path }, message, script), statements);
}

/** Starts the topic that the coach asked about in its previous reply. */
export function acceptCandidateTopic(turn) {
  const { script, state, message } = turn;
  const situation = script.situations.get(state.candidateSituationId);
  if (!situation) return openTopic(turn, state.candidateTopicId ?? 'other');

  const nextState = setSituation(startTopic(turn, situation.topicId), situation);
  return askNextStage(fillSlots(nextState, message, script), [
    script.transitions.statements.topicSwitched,
  ]);
}

function isTroubled({ feeling, signals }) {
  return feeling?.isPleasant === false && signals.has('present_trouble');
}

/** Decides whether a topic in the message replaces the current one or is only part of the story. */
export function respondToNewTopic(turn) {
  const { script, state, message } = turn;
  const { topicId } = message;
  if (state.topicId === 'positive' && isTroubled(message))
    return openTopic(turn, topicId ?? 'other');
  if (topicId === null) return null;
  if (FINAL_STAGES.includes(state.stageId)) {
    return openTopic({ ...turn, state: INITIAL_STATE }, topicId);
  }
  if (topicId === state.topicId) return null;

  const isRequested = message.signals.has('topic_change') || state.stageId === 'correction';
  if (state.topicId === null || isRequested) return openTopic(turn, topicId);
  if (topicId === 'positive' || topicId === 'other') return null;

  const situation = message.situations.find((entry) => entry.topicId === topicId);
  const currentTopic = script.topics.get(state.topicId);
  const takesPriority = situation?.takesPriority || script.topics.get(topicId).takesPriority;
  if (situation && takesPriority && !currentTopic.takesPriority) return openTopic(turn, topicId);
  if (script.stages.get(state.stageId).isHypothetical) return null;

  if (!hasSpecificTopic(state) && !state.completedStages.includes('detail')) {
    return openTopic(turn, topicId);
  }
  const continuesTopic = message.situations.some((entry) => entry.topicId === state.topicId);
  if (!situation || continuesTopic) return null;
  if (state.stageId === 'situation' && !currentTopic.takesPriority) return openTopic(turn, topicId);
  if (currentTopic.relatedTopics.includes(topicId)) return null;

  return askStage('topic_switch', state, [situation.reflections], {
    candidateTopicId: topicId,
    candidateSituationId: situation.id,
  });
}

/** Confirms an unsure topic or asks for one. After the topic menu, goes on without a topic. */
export function respondWithoutTopic(turn) {
  const { script, state, message } = turn;
  if (state.topicId !== null) return null;
  if (state.stageId === 'topic_menu') return openTopic(turn, 'other');

  const nextState = fillSlots(state, message, script);
  const { candidateTopicId } = message;
  const { topicUnsure, topicUnknown } = script.transitions.statements;
  const reflections = listReflections(turn);

  if (message.feeling && !message.isDescriptive && state.stageId !== 'cause') {
    return askStage('cause', nextState, [message.feeling.reflections]);
  }
  if (candidateTopicId !== null && state.stageId !== 'topic_check') {
    return askStage('topic_check', nextState, [...reflections, topicUnsure], { candidateTopicId });
  }
  return askStage('topic_menu', nextState, [...reflections, topicUnknown]);
}
