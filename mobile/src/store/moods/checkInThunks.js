import { defineUserThunk } from '../defineUserThunk.js';
import { moodRecordsChanged } from '../recordsSlice.js';
import { getUpdateTimestamp } from '../updateTimestamp.js';
import { latestCheckInChanged, selectEditableCheckIn } from './moodsSlice.js';

/** Decrypts only the last check-in of `date`. */
export const loadLatestCheckIn = defineUserThunk(async ({ dispatch, user }, date) => {
  const query = { startDate: date, endDate: date, limit: 1 };
  const { records } = await user.records.collections.moodCheckIns.readPage(query);
  dispatch(latestCheckInChanged(records[0] ?? null));
});

/** Applies `changes` (`mood` or `feelings`) to the editable check-in, or saves a new one. */
export const saveCheckIn = defineUserThunk(
  async ({ dispatch, getState, services, user }, changes) => {
    const now = services.device.clock.getNow();
    const baseCheckIn = selectEditableCheckIn(getState()) ?? {
      id: services.createId(),
      date: services.device.clock.getLocalDate(),
      feelings: [],
      createdAt: now.toISOString(),
    };
    const checkIn = { ...baseCheckIn, ...changes, updatedAt: getUpdateTimestamp(baseCheckIn, now) };
    await user.records.collections.moodCheckIns.saveRecord(checkIn);
    dispatch(latestCheckInChanged(checkIn));
    dispatch(moodRecordsChanged());
  },
);
