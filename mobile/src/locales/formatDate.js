import { format } from 'date-fns/format';

import { i18n } from './index.js';

/** Formats a YYYY-MM-DD date. `patternName` is a key of `common.datePatterns`. */
export function formatDate(localDate, patternName) {
  const [year, month, day] = localDate.split('-').map(Number);
  return format(new Date(year, month - 1, day), i18n.t(`common.datePatterns.${patternName}`));
}
