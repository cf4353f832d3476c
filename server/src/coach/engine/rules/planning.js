// Only an authored action that the user has confirmed is ever scheduled.
import { findAffirmedEntries } from '../analysis/patterns.js';
import { askNextStage, askStage } from '../dialogue/acts.js';
import { findStageAnswer, listReflections } from '../dialogue/reflections.js';
import { completeStages, enterPath } from '../dialogue/stages.js';
import { listSubjects } from '../dialogue/state.js';

const ACTIONS_PER_OFFER = 3;
const MIN_LABEL_WORD_LENGTH = 4;
const REFUSED_IDEAS = ['retaliation', 'escape'];
const ORDINAL_SIGNALS = ['first', 'second', 'third'];

/** Returns the actions that suit the conversation, the most specific first. */
function listSuitableActions(state, script) {
  const actionIds = [
    ...(script.restrictedTopics.get(state.restrictedTopicId)?.actions ?? []),
    ...listSubjects(state, script).flatMap(({ actions }) => actions),
  ];
  const generalActions = [...script.actions.values()].filter((action) => action.suitsAnyTopic);
  return [...new Set([...actionIds.map((id) => script.actions.get(id)), ...generalActions])];
}

function listOfferedActions(state, script) {
  const start = state.stageId === 'other_action' ? ACTIONS_PER_OFFER : 0;
  return listSuitableActions(state, script).slice(start, start + ACTIONS_PER_OFFER);
}

export function listActionReplies(state, script) {
  const labels = listOfferedActions(state, script).map(({ label }) => label);
  return [...labels, ...script.stages.get(state.stageId).quickReplies];
}

function findProposedAction(turn) {
  const { script, state, message } = turn;
  const isRefused = REFUSED_IDEAS.includes(findStageAnswer(turn, 'ideas')?.id);
  if (isRefused || message.signals.has('rejection') || message.signals.has('health')) {
    return undefined;
  }
  const namedActions = findAffirmedEntries(script.indexes.actions, message.words, script.language);
  return listSuitableActions(state, script).find((action) => namedActions.includes(action));
}

/** Resolves a short answer such as "the phone one", if exactly one label has a word of it. */
function findActionByLabelWord(actions, message) {
  if (message.isDescriptive || message.signals.has('no') || message.signals.has('rejection'))
    return undefined;
  const longWords = message.words.filter((word) => word.length >= MIN_LABEL_WORD_LENGTH);
  const matches = actions.filter(({ label }) =>
    label
      .toLowerCase()
      .split(' ')
      .some((word) => longWords.includes(word)),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

function proposeAction({ script, state, message }, action) {
  const nextState = completeStages({ ...state, timeId: message.time?.id ?? null }, 'goal', 'ideas');
  return askStage('action_check', nextState, [script.transitions.statements.actionRecognized], {
    candidateActionId: action.id,
  });
}

function confirmAction({ script, state, message }, action) {
  const timeId = action.startsNow ? 'now' : (message.time?.id ?? state.timeId);
  const nextState = { ...state, actionId: action.id, timeId };
  return askNextStage(completeStages(nextState, 'action'), [
    action.reflections,
    script.transitions.statements.actionChosen,
  ]);
}

/** Skips the goal and the user's own ideas, and drops any earlier action. */
export function restartAtActionOffer(state, statements) {
  return askStage('action', completeStages(enterPath(state, 'plan'), 'goal', 'ideas'), statements);
}

/** Takes a goal that is already an action, such as "a timetable", as the user's idea. */
export function respondToGoal(turn) {
  const action = findStageAnswer(turn, 'goal') ? undefined : findProposedAction(turn);
  return action ? proposeAction(turn, action) : null;
}

export function respondToIdea(turn) {
  const action = findProposedAction(turn);
  if (action) return proposeAction(turn, action);
  const answer = findStageAnswer(turn, 'ideas');
  return answer ? askNextStage(completeStages(turn.state, 'ideas'), [answer.reflections]) : null;
}

/** Drops the proposed action, in favour of another if the message names one. */
export function declineAction(turn) {
  const { script, state } = turn;
  const action = findProposedAction(turn);
  return action && action.id !== state.candidateActionId
    ? proposeAction(turn, action)
    : askNextStage({ ...state, timeId: null }, [script.transitions.statements.actionDeclined]);
}

export function respondToActionCheck(turn) {
  const { script, state, message } = turn;
  const action = script.actions.get(state.candidateActionId);
  if (action && message.signals.has('yes')) return confirmAction(turn, action);
  if (message.signals.has('no') || message.signals.has('rejection')) return declineAction(turn);

  const namedAction = findProposedAction(turn);
  if (!namedAction) return null;
  return namedAction === action ? confirmAction(turn, action) : proposeAction(turn, namedAction);
}

export function respondToActionOffer(turn) {
  const { script, state, message } = turn;
  const offeredActions = listOfferedActions(state, script);
  const ordinalIndex = ORDINAL_SIGNALS.findIndex((signal) => message.signals.has(signal));
  const action =
    offeredActions.find(({ label }) => label === message.text) ??
    findProposedAction(turn) ??
    offeredActions[ordinalIndex] ??
    findActionByLabelWord(offeredActions, message);
  if (action && message.signals.has('question')) {
    return { ...proposeAction(turn, action), statements: [action.reflections] };
  }
  if (offeredActions.includes(action)) return confirmAction(turn, action);
  if (action) return proposeAction(turn, action);
  if (!message.signals.has('no') && !message.signals.has('rejection')) return null;

  const { actionDeclined, planDropped } = script.transitions.statements;
  return state.stageId === 'action'
    ? askStage('other_action', state, [...listReflections(turn), actionDeclined])
    : askNextStage(completeStages(state, 'action', 'summary'), [planDropped]);
}

export function respondToTime(turn) {
  const { script, state, message } = turn;
  if (message.signals.has('rejection')) {
    return restartAtActionOffer(state, [script.transitions.statements.actionDeclined]);
  }
  if (message.signals.has('health')) return null;
  if (message.time) {
    const nextState = { ...state, timeId: message.time.id };
    return askNextStage(nextState, [script.transitions.statements.timeChosen]);
  }
  const answer = findStageAnswer(turn, 'time');
  return answer ? askNextStage(completeStages(state, 'time'), [answer.reflections]) : null;
}
