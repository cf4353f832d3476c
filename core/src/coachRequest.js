import { isBlank } from './text.js';
import { COACH_CONTEXT_MESSAGE_COUNT } from './validation/coach.js';

const SAFETY_MARKER = { role: 'system', dialogueActId: 'safety_reply' };

/**
 * Returns the `messages` of a coach request from stored messages, oldest first.
 * Flagged messages and their reply become one marker without text.
 */
export function buildCoachContext(messages) {
  return messages
    .flatMap(({ role, text, dialogueActId, flagged }, index) => {
      if (!flagged) return role === 'user' ? { role, text } : { role, text, dialogueActId };
      const previousMessage = messages[index - 1];
      const hasMarker = previousMessage?.flagged && previousMessage.role === 'user';
      return hasMarker ? [] : SAFETY_MARKER;
    })
    .slice(-COACH_CONTEXT_MESSAGE_COUNT);
}

/** Returns the answered prompts and the free text of `entry`, each question on its own line. */
export function formatSharedEntry({ prompts, freeText }) {
  const answers = prompts.filter(({ a }) => !isBlank(a)).map(({ q, a }) => `${q}\n${a.trim()}`);
  return [...answers, freeText.trim()].filter((text) => !isBlank(text)).join('\n\n');
}
