import { askNextStage } from '../dialogue/acts.js';
import { enterPath } from '../dialogue/stages.js';

const SELECTABLE_PATHS = ['vent', 'think', 'plan'];

export function findRequestedPath(message) {
  return SELECTABLE_PATHS.find((path) => message.signals.has(path)) ?? null;
}

export function choosePath({ script, state }, path) {
  const { reflections } = script.stages.get('path').answers[path];
  const nextState = state.topicId === null ? { ...state, path } : enterPath(state, path);
  return askNextStage(nextState, [reflections]);
}

/** Follows a request such as "can I just vent" at any stage. */
export function respondToPathRequest(turn) {
  const path = findRequestedPath(turn.message);
  return path === null ? null : choosePath(turn, path);
}
