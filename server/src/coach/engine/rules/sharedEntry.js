import { askNextStage, askStage } from '../dialogue/acts.js';
import { fillSlots, INITIAL_STATE, startTopic } from '../dialogue/state.js';

/** Names the situation, feeling or person in a shared journal entry, and starts from there. */
export function respondToSharedEntry(turn) {
  const { script, message } = turn;
  if (!message.isSharedEntry) return null;

  const { entryWithTopic, entryWithoutTopic } = script.transitions.statements;
  if (message.topicId === null) {
    return askStage('entry_focus', fillSlots(INITIAL_STATE, message, script), [entryWithoutTopic]);
  }
  const state = startTopic({ ...turn, state: INITIAL_STATE }, message.topicId);
  return askNextStage(fillSlots(state, message, script), [entryWithTopic]);
}
