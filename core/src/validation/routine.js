import { countCharacters, isBlank } from '../text.js';

export const ROUTINE_ACTIVITIES = ['journal', 'course', 'breathing', 'custom'];
const MAX_ROUTINE_NAME_LENGTH = 40;

// iOS keeps 64 pending notifications. Ten six-day routines and the nightly reminder need 61.
export const MAX_ROUTINE_COUNT = 10;

export function validateRoutineName(name) {
  if (isBlank(name)) return 'routine_name_required';
  return countCharacters(name.trim()) > MAX_ROUTINE_NAME_LENGTH ? 'routine_name_too_long' : null;
}

export function validateRoutineDays(days) {
  return days.length === 0 ? 'routine_days_required' : null;
}
