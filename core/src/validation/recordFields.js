import { isTimeOfDay } from '../dates.js';
import { MOODS } from './journal.js';
import { ROUTINE_ACTIVITIES } from './routine.js';
import {
  isDate,
  isId,
  isString,
  matchArray,
  matchObject,
  matchOneOf,
  matchNullish,
} from './shape.js';

// The predicates of the fields that a record shares with its draft.

const isWeekdayList = matchArray(matchOneOf([0, 1, 2, 3, 4, 5, 6]));

export const isAnswerList = matchArray(matchObject({ q: isString, a: isString }));

/** A tag, title or quick reply becomes the label of a control, which must not be empty. */
export const isLabel = (value) => isString(value) && value !== '';

export const ENTRY_FIELDS = {
  date: isDate,
  prompts: isAnswerList,
  freeText: isString,
  mood: matchOneOf(MOODS),
  tags: matchArray(isLabel),
  stickerId: matchNullish(isId),
};

export const ROUTINE_FIELDS = {
  name: isString,
  days: (days) => isWeekdayList(days) && new Set(days).size === days.length,
  time: (time) => isString(time) && isTimeOfDay(time),
  activity: matchOneOf(ROUTINE_ACTIVITIES),
};
