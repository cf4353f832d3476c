import { askStage } from '../dialogue/acts.js';
import { findStageAnswer } from '../dialogue/reflections.js';
import { INITIAL_STATE } from '../dialogue/state.js';

const HELP_SUGGESTION = { type: 'help', id: 'help-resources' };

/** While a safety reply is in the context, only listens and asks about safe people. */
export function respondAfterSafetyReply(turn) {
  const { script, state, history, message } = turn;
  if (!history.hasSafetyReply) return null;

  const answer = findStageAnswer(turn, 'safety');
  const statements = [
    message.restrictedCase?.reflections,
    answer?.reflections,
    script.stages.get('safety').acknowledgements,
  ];
  // Dropping the slots ensures that no earlier plan resumes once the safety reply leaves the context.
  const resetState = {
    ...INITIAL_STATE,
    topicId: state.topicId === 'positive' ? null : state.topicId,
  };
  return {
    ...askStage('safety', resetState, statements),
    prefix: message.isSharedEntry ? script.transitions.entryPrefix : undefined,
    questions: answer?.questions,
    suggestion: HELP_SUGGESTION,
  };
}
