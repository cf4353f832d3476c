import { calculateDailyMoods } from '@stillspark/core';

import { defineUserThunk } from '../defineUserThunk.js';

/** Decrypts only the entries and check-ins from `startDate` to `endDate`. */
export const readMoodHistory = defineUserThunk(async ({ user }, { startDate, endDate }) => {
  const { journalEntries, moodCheckIns } = user.records.collections;
  const { records: entries } = await journalEntries.readAll({ startDate, endDate });
  const { records: checkIns } = await moodCheckIns.readAll({ startDate, endDate });
  return { entries, dailyMoods: calculateDailyMoods([...entries, ...checkIns]) };
});
