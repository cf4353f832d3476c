// A dialogue act is `{state, statements, questions?, quickReplies?, suggestion?, prefix?}`.
// `statements` lists groups of variants, the most specific first. The other fields replace what
// the stage in `state.stageId` would supply.
import { findNextStage } from './stages.js';
import { TRANSIENT_STATE } from './state.js';

/** Returns an act that asks the question of `stageId`. */
export function askStage(stageId, state, statements, transientState = {}) {
  return { state: { ...state, ...TRANSIENT_STATE, ...transientState, stageId }, statements };
}

/** Returns an act that asks about the first unfilled slot. */
export function askNextStage(state, statements, transientState) {
  return askStage(findNextStage(state), state, statements, transientState);
}
