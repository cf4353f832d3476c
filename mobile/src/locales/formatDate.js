import { getWeekday } from '@stillspark/core';

import { i18n } from './index.js';

/** Formats a YYYY-MM-DD date. `patternName` is a key of `common.datePatterns`. */
export function formatDate(localDate, patternName) {
  const [year, monthNumber, day] = localDate.split('-').map(Number);
  const weekday = i18n.t(`common.weekdays.${getWeekday(localDate)}`);
  const month = i18n.t(`common.months.${monthNumber - 1}`);
  return i18n.t(`common.datePatterns.${patternName}`, {
    year,
    day,
    month,
    monthShort: month.slice(0, 3),
    weekday,
    weekdayShort: weekday.slice(0, 3),
    weekdayLetter: weekday[0],
  });
}
