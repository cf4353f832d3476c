export const INTAKE_STAGES = ['situation', 'detail', 'feeling'];

export const FINAL_STAGES = ['closing', 'farewell'];

export const PATH_STAGES = {
  vent: ['hardest', 'unsaid', 'support', 'comfort', 'summary'],
  think: ['thought', 'evidence', 'other_view', 'values', 'takeaway', 'summary'],
  plan: ['goal', 'ideas', 'action', 'time', 'obstacle', 'summary'],
  savour: ['credit', 'share', 'keep'],
};

/** The stages whose completion the dialogue state records. */
export const TRACKED_STAGES = [
  ...new Set([...INTAKE_STAGES, 'trusted_adult', ...Object.values(PATH_STAGES).flat()]),
];

export function completeStages(state, ...stageIds) {
  return { ...state, completedStages: [...state.completedStages, ...stageIds] };
}

export function reopenStages(state, ...stageIds) {
  const completedStages = state.completedStages.filter((id) => !stageIds.includes(id));
  return { ...state, completedStages };
}

/** Starts `path` at the user's request, without the intake questions that are still open. */
export function enterPath(state, path) {
  const pathState = { ...state, path, actionId: null, timeId: null };
  return reopenStages(completeStages(pathState, ...INTAKE_STAGES), ...PATH_STAGES[path]);
}

function isStageNeeded(stageId, state) {
  if (state.completedStages.includes(stageId)) return false;
  switch (stageId) {
    case 'feeling':
      return state.feelingId === null && state.path !== 'savour';
    case 'trusted_adult':
      return state.needsAdult;
    case 'support':
      return !state.completedStages.includes('trusted_adult');
    case 'path':
      return state.path === null;
    // After a restricted topic, the user's own goal or idea is likely to be a diet or a medicine.
    case 'goal':
    case 'ideas':
      return state.restrictedTurnCount === 0;
    case 'time':
      return state.actionId !== null && state.timeId === null;
    case 'obstacle':
      return state.actionId !== null;
    default:
      return true;
  }
}

export function isAdultQuestionDue(state) {
  return isStageNeeded('trusted_adult', state);
}

/** Returns the first stage whose slot is unfilled. */
export function findNextStage(state) {
  if (state.topicId === null) return 'opening';
  const stageIds = [...INTAKE_STAGES, 'trusted_adult', 'path', ...(PATH_STAGES[state.path] ?? [])];
  return stageIds.find((stageId) => isStageNeeded(stageId, state)) ?? 'closing';
}
