import { getWeekday } from './dates.js';

/** Returns the enabled routines whose `days` (0 is Sunday) include the weekday of `localDate`. */
export function listRoutinesForDate(routines, localDate) {
  const weekday = getWeekday(localDate);
  return routines.filter((routine) => routine.enabled && routine.days.includes(weekday));
}
