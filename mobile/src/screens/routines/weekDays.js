/** A routine's days in display order, Monday first. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0];

/** Sets of days that have a name under `routines.days`. */
export const DAY_PRESETS = { everyDay: WEEK_DAYS, weekdays: [1, 2, 3, 4, 5], weekends: [6, 0] };

export function findPresetName(days) {
  const isMatch = (presetDays) =>
    presetDays.length === days.length && presetDays.every((day) => days.includes(day));
  return Object.keys(DAY_PRESETS).find((presetName) => isMatch(DAY_PRESETS[presetName]));
}

/** Returns, for example, "Weekdays" or "Monday, Wednesday". */
export function formatDays(days, t) {
  const presetName = findPresetName(days);
  if (presetName) return t(`routines.days.${presetName}`);
  return WEEK_DAYS.filter((day) => days.includes(day))
    .map((day) => t(`common.weekdays.${day}`))
    .join(', ');
}
