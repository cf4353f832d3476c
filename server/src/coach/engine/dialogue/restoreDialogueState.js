import { analyzeMessage } from '../analysis/analyzeMessage.js';
import { decodeDialogueActId } from './dialogueActId.js';
import { selectDialogueAct } from './selectDialogueAct.js';
import { INITIAL_STATE } from './state.js';

function decodeMessage({ role, dialogueActId }, script) {
  return role === 'coach' && dialogueActId ? decodeDialogueActId(dialogueActId, script) : null;
}

/**
 * Returns the dialogue state after `messages`, and their `history`. The state is that of the last
 * known `dialogueActId`; user messages after it are replayed.
 */
export function restoreDialogueState(messages, script) {
  const decodedMessages = messages.map((message) => decodeMessage(message, script));
  const replies = decodedMessages.filter(Boolean);
  const history = {
    lineKeys: replies.flatMap(({ lineKeys }) => lineKeys),
    suggestedTopicIds: replies
      .filter(({ state }) => state.hasSuggested)
      .map(({ state }) => state.topicId),
    hasSafetyReply: messages.some(({ dialogueActId }) => dialogueActId === 'safety_reply'),
  };

  let state = replies.at(-1)?.state ?? INITIAL_STATE;
  for (const { role, text } of messages.slice(decodedMessages.findLastIndex(Boolean) + 1)) {
    if (role !== 'user' || !text) continue;
    const message = analyzeMessage(text, script);
    state = selectDialogueAct({ script, state, history, message }).state;
  }
  return { state, history };
}
