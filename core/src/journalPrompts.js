import { countDaysBetween, getWeekday } from './dates.js';

export const JOURNAL_PROMPT_KINDS = ['day', 'feelings', 'letting_go'];

/** Returns one prompt of each kind. The choice depends only on `localDate`, so it is stable all day. */
export function getPromptsForDate(journalPrompts, localDate) {
  const dayNumber = countDaysBetween('1970-01-01', localDate);
  return JOURNAL_PROMPT_KINDS.map((kind, kindIndex) => {
    const prompts = journalPrompts.filter((prompt) => prompt.kind === kind);
    // Each kind shifts by a different amount after a full cycle, so the combinations change.
    const cycleOffset = kindIndex * Math.floor(dayNumber / prompts.length);
    return prompts[(dayNumber + cycleOffset) % prompts.length];
  });
}

/** Returns the one of the date's three prompts that Home shows. */
export function getPromptOfTheDay(journalPrompts, localDate) {
  const prompts = getPromptsForDate(journalPrompts, localDate);
  return prompts[getWeekday(localDate) % prompts.length];
}
