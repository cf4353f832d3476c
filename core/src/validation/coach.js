import { countCharacters, isBlank } from '../text.js';

export const MAX_COACH_MESSAGE_LENGTH = 1000;
export const MAX_SHARED_ENTRY_LENGTH = 4000;
export const COACH_CONTEXT_MESSAGE_COUNT = 20;
export const COACH_DAILY_MESSAGE_LIMIT = 40;

export function validateCoachMessage(text) {
  if (isBlank(text)) return 'message_empty';
  return countCharacters(text) > MAX_COACH_MESSAGE_LENGTH ? 'message_too_long' : null;
}

export function validateSharedEntry(text) {
  if (isBlank(text)) return 'shared_entry_empty';
  return countCharacters(text) > MAX_SHARED_ENTRY_LENGTH ? 'shared_entry_too_long' : null;
}
