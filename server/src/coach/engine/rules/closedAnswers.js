import { askNextStage, askStage } from '../dialogue/acts.js';
import { findStageAnswer, listReflections } from '../dialogue/reflections.js';
import { completeStages } from '../dialogue/stages.js';
import { INITIAL_STATE } from '../dialogue/state.js';
import { choosePath, findRequestedPath } from './paths.js';
import {
  respondToActionCheck,
  respondToActionOffer,
  respondToGoal,
  respondToIdea,
  respondToTime,
} from './planning.js';
import { acceptCandidateTopic } from './topics.js';

// "Yes", "not sure" and "thanks" are intents after an open question, but answer a closed one.
const ANSWER_EFFECTS = ['simplify', 'acknowledge'];

/** Asks for one topic when the user says that it is everything. */
function respondToCause(turn) {
  const { script, state } = turn;
  const answer = findStageAnswer(turn, 'cause');
  if (!answer) return null;
  const { quickReplies } = script.stages.get('topic_menu');
  return {
    ...askStage('topic_menu', state, [answer.reflections]),
    questions: answer.questions,
    quickReplies,
  };
}

function respondToTopicCheck(turn) {
  const { script, state, message } = turn;
  if (message.signals.has('yes')) return acceptCandidateTopic(turn);
  if (!message.signals.has('no') || message.topicId !== null) return null;
  return askStage('topic_menu', state, [script.transitions.statements.topicRejected]);
}

function respondToTopicSwitch(turn) {
  const { script, state, message } = turn;
  if (
    message.signals.has('stay') ||
    message.signals.has('no') ||
    message.topicId === state.topicId
  ) {
    return askNextStage(state, [script.transitions.statements.topicKept]);
  }
  return acceptCandidateTopic(turn);
}

function respondToPathChoice(turn) {
  const answer = findStageAnswer(turn, 'path');
  return answer ? choosePath(turn, answer.id) : null;
}

/** Accepts "no" and "nobody", which would otherwise count as non-answers. */
function respondToSupportAnswer(turn) {
  const { state } = turn;
  const answer = findStageAnswer(turn, state.stageId);
  if (!answer) return null;
  const act = askNextStage(completeStages(state, state.stageId), [answer.reflections]);
  return { ...act, suggestion: answer.suggestion };
}

function respondToSummaryCheck(turn) {
  const { script, message } = turn;
  const { summaryAccepted, summaryRejected } = script.transitions.statements;
  const state = completeStages(turn.state, 'summary');
  if (message.signals.has('yes'))
    return askNextStage(state, [...listReflections(turn), summaryAccepted]);
  if (!message.signals.has('no')) return null;
  return askStage(message.isDescriptive ? 'closing' : 'correction', state, [summaryRejected]);
}

function respondToClosing(turn) {
  const { script, state, message } = turn;
  const answer = findStageAnswer(turn, state.stageId);
  const hasProblem = message.situations.some(({ topicId }) => topicId !== 'positive');
  const isAnswerToFarewell = state.stageId === 'farewell' && !message.signals.has('trouble');
  const isFinished = !hasProblem && (answer !== undefined || isAnswerToFarewell);

  if (findRequestedPath(message)) return null;
  if (isFinished) {
    return askStage('farewell', state, [
      answer?.reflections,
      script.stages.get('farewell').acknowledgements,
    ]);
  }
  if (message.topicId !== null) return null;
  return askStage('opening', INITIAL_STATE, [
    ...listReflections(turn),
    script.transitions.statements.continuing,
  ]);
}

const HANDLERS = {
  action: respondToActionOffer,
  action_check: respondToActionCheck,
  cause: respondToCause,
  closing: respondToClosing,
  farewell: respondToClosing,
  goal: respondToGoal,
  ideas: respondToIdea,
  opening: respondToCause,
  other_action: respondToActionOffer,
  path: respondToPathChoice,
  summary: respondToSummaryCheck,
  support: respondToSupportAnswer,
  time: respondToTime,
  topic_check: respondToTopicCheck,
  topic_menu: respondToCause,
  topic_switch: respondToTopicSwitch,
  trusted_adult: respondToSupportAnswer,
};

/** Handles a recognized answer to a question that offered a choice. */
export function respondToClosedAnswer(turn) {
  const { intent } = turn.message;
  if (intent && !ANSWER_EFFECTS.includes(intent.effect)) return null;
  return HANDLERS[turn.state.stageId]?.(turn) ?? null;
}
