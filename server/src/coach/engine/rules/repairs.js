import { askNextStage, askStage } from '../dialogue/acts.js';
import { findStageAnswer } from '../dialogue/reflections.js';
import {
  completeStages,
  enterPath,
  findNextStage,
  isAdultQuestionDue,
} from '../dialogue/stages.js';
import { fillSlots, hasSpecificTopic, INITIAL_STATE } from '../dialogue/state.js';
import { findRequestedPath } from './paths.js';
import { declineAction, restartAtActionOffer } from './planning.js';
import { openTopic } from './topics.js';

/** Asks an unanswered question in a simpler form; after a second miss, offers ways out. */
export function retryQuestion({ script, state }, statements) {
  const { movingOn, noTopicNeeded, stuck } = script.transitions.statements;
  if (state.stageId === 'stuck') return skipQuestion({ state }, [movingOn]);
  if (state.retryCount > 0) {
    return state.stageId === 'opening'
      ? askStage('day', state, [noTopicNeeded])
      : askStage('stuck', state, [stuck]);
  }

  const { simpler, quickReplies } = script.stages.get(state.stageId);
  return {
    state: { ...state, retryCount: 1 },
    statements,
    questions: simpler?.questions,
    quickReplies: simpler?.quickReplies ?? (simpler && quickReplies),
  };
}

function skipQuestion({ state }, statements) {
  const stageId = findNextStage(state);
  if (stageId === 'opening') return askStage('opening', state, statements);
  if (stageId === 'path') return askNextStage(enterPath(state, 'vent'), statements);
  // A follow-up belongs to a stage that is already complete.
  const nextState = state.stageId === 'follow_up' ? state : completeStages(state, stageId);
  return askNextStage(nextState, statements);
}

function resumeDialogue({ state, message }, statements) {
  const { questions, suggestion } = message.intent;
  return { ...askNextStage(state, statements), questions, suggestion };
}

function answerQuestion(turn, statements) {
  const { script, state, message } = turn;
  const filledState = fillSlots(state, message, script);
  if (state.topicId !== null) return askNextStage(filledState, statements);
  if (message.topicId === null) return askStage('cause', filledState, statements);
  const act = openTopic(turn, message.topicId);
  return act.state.situationId === null ? { ...act, statements } : act;
}

function respondToAdviceRequest(turn, statements) {
  const { script, state, message } = turn;
  if (state.topicId !== null) {
    return restartAtActionOffer(fillSlots(state, message, script), statements);
  }

  const { adviceNeedsTopic } = script.transitions.statements;
  const planState = { ...state, path: 'plan' };
  if (message.topicId === null) {
    return message.isDescriptive ? null : askNextStage(planState, [adviceNeedsTopic]);
  }
  const act = openTopic({ ...turn, state: planState }, message.topicId);
  return act.state.situationId === null
    ? askStage('situation', act.state, [adviceNeedsTopic])
    : act;
}

function acceptCorrection(turn, statements) {
  const { script, state, message } = turn;
  if (state.stageId === 'action_check') return declineAction(turn);
  if (message.feeling && message.situations.length === 0) {
    const nextState = { ...state, feelingId: message.feeling.id };
    return askNextStage(nextState, [script.transitions.statements.feelingCorrected]);
  }
  if (message.topicId !== null) {
    return message.topicId === state.topicId
      ? askNextStage({ ...fillSlots(state, message, script), personId: null }, statements)
      : { ...openTopic(turn, message.topicId), statements };
  }

  if (state.topicId === null && message.isDescriptive) {
    return { ...openTopic(turn, 'other'), statements };
  }

  // Without a situation, the topic was a guess from a few words and may be what is wrong.
  const isTopicInDoubt =
    hasSpecificTopic(state) &&
    state.situationId === null &&
    !state.completedStages.includes('detail');
  const clearedState = {
    ...state,
    topicId: isTopicInDoubt || state.topicId === 'positive' ? 'other' : state.topicId,
    path: state.path === 'savour' ? null : state.path,
    situationId: null,
    personId: null,
    feelingId: null,
  };
  return message.isDescriptive
    ? askNextStage(clearedState, statements)
    : askStage('correction', clearedState, statements);
}

function restartDialogue(turn, statements) {
  const { script, state, message } = turn;
  if (message.topicId !== null) return openTopic(turn, message.topicId);
  if (state.stageId === 'topic_menu') return openTopic(turn, 'other');
  return isAdultQuestionDue(state)
    ? askStage('trusted_adult', INITIAL_STATE, [script.transitions.statements.beforeLeaving])
    : askStage('opening', INITIAL_STATE, statements);
}

function offerPaths({ state }, statements) {
  return askStage(state.topicId === null ? 'opening' : 'path', state, statements);
}

function endDialogue({ script, state }, statements) {
  const act = askStage('farewell', completeStages(state, 'trusted_adult'), statements);
  return isAdultQuestionDue(state) ? { ...act, questions: script.transitions.adultQuestions } : act;
}

const EFFECT_HANDLERS = {
  acknowledge: resumeDialogue,
  advise: respondToAdviceRequest,
  answer: answerQuestion,
  clarify: acceptCorrection,
  end: endDialogue,
  offer_paths: offerPaths,
  restart: restartDialogue,
  resume: resumeDialogue,
  simplify: retryQuestion,
  skip: skipQuestion,
};

/** Handles a message that is about the conversation itself. */
export function respondToIntent(turn) {
  const { intent } = turn.message;
  if (!intent || findRequestedPath(turn.message)) return null;
  // "Nothing", "sorry", "stop" or "thank you" is a real answer to some questions.
  const mayBeAnswer =
    intent.effect === 'simplify' || ['apology', 'stop', 'thanks'].includes(intent.id);
  if (mayBeAnswer && findStageAnswer(turn, turn.state.stageId)) return null;
  return EFFECT_HANDLERS[intent.effect](turn, [intent.reflections]);
}
