import { askNextStage, askStage } from '../dialogue/acts.js';
import { fillSlots, INITIAL_STATE, startTopic } from '../dialogue/state.js';

/** An entry can mention homework or a sister without either being a problem. */
function isNeutralEntry({ feeling, signals, situations, topicId }) {
  return topicId !== 'positive' && situations.length === 0 && !feeling && !signals.has('trouble');
}

/** Reflects a cue, feeling or person in the entry, and lets the user choose the subject. */
function askForFocus({ script, message }) {
  const { entryPrefix, statements } = script.transitions;
  const cue = message.cues.find(({ isMinor }) => !isMinor);
  const act = askStage('entry_focus', fillSlots(INITIAL_STATE, message, script), [
    cue?.reflections ?? statements.entryWithoutTopic,
  ]);
  return cue ? { ...act, prefix: entryPrefix } : act;
}

/** Names the situation, feeling or person in a shared journal entry, and starts from there. */
export function respondToSharedEntry(turn) {
  const { script, message } = turn;
  if (!message.isSharedEntry) return null;
  if (message.topicId === null || isNeutralEntry(message)) return askForFocus(turn);

  const state = startTopic({ ...turn, state: INITIAL_STATE }, message.topicId);
  return askNextStage(fillSlots(state, message, script), [
    script.transitions.statements.entryWithTopic,
  ]);
}
