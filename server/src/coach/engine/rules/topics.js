import { askNextStage, askStage } from '../dialogue/acts.js';
import { listReflections } from '../dialogue/reflections.js';
import { FINAL_STAGES } from '../dialogue/stages.js';
import {
  fillSlots,
  findSituation,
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
  const reflections = listReflections({ ...turn, state: { ...state, stageId: 'opening' } });
  const statements = [
    findSituation(message, topicId)?.reflections,
    ...(topic.takesPriority ? [] : reflections),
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

/** Switches at once to bullying, a loss or the like, and leaves good news that has turned out badly. */
export function respondToPriorityTopic(turn) {
  const { script, state, message } = turn;
  const isTroubled =
    message.feeling?.isPleasant === false && message.signals.has('present_trouble');
  if (state.topicId === 'positive' && isTroubled)
    return openTopic(turn, message.topicId ?? 'other');

  const situation = findSituation(message, message.topicId);
  if (!situation || [state.topicId, 'positive'].includes(situation.topicId)) return null;
  if (state.topicId === null || script.topics.get(state.topicId).takesPriority) return null;

  const takesPriority =
    situation.takesPriority || script.topics.get(situation.topicId).takesPriority;
  return takesPriority ? openTopic(turn, situation.topicId) : null;
}

function isTopicChangeExpected({ state, message }) {
  const isExploring =
    !hasSpecificTopic(state) &&
    !state.completedStages.includes('detail') &&
    (!message.isDescriptive || findSituation(message, message.topicId) !== undefined);
  const isRequested = message.signals.has('topic_change') || state.stageId === 'correction';
  return state.topicId === null || isExploring || isRequested;
}

/** Decides whether a topic in the message replaces the current one or is only part of the story. */
export function respondToNewTopic(turn) {
  const { script, state, message } = turn;
  const { topicId } = message;
  if (topicId === null) return null;
  if (FINAL_STAGES.includes(state.stageId)) {
    return openTopic({ ...turn, state: INITIAL_STATE }, topicId);
  }
  if (topicId === state.topicId) return null;
  if (isTopicChangeExpected(turn)) return openTopic(turn, topicId);

  const situation = findSituation(message, topicId);
  const isAside =
    ['positive', 'other'].includes(topicId) ||
    script.stages.get(state.stageId).isHypothetical ||
    findSituation(message, state.topicId) !== undefined;
  if (!situation || isAside) return null;

  const currentTopic = script.topics.get(state.topicId);
  if (state.stageId === 'situation' && !currentTopic.takesPriority) return openTopic(turn, topicId);
  if (currentTopic.relatedTopics.includes(topicId)) return null;
  return askStage('topic_switch', state, [situation.reflections], {
    candidateTopicId: topicId,
    candidateSituationId: situation.id,
  });
}

/** Confirms an unsure topic or asks for one. After asking once, goes on without a topic. */
export function respondWithoutTopic(turn) {
  const { script, state, message } = turn;
  if (state.topicId !== null) return null;
  if (['entry_focus', 'topic_menu'].includes(state.stageId)) return openTopic(turn, 'other');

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
