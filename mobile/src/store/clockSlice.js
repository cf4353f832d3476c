import { createSlice } from '@reduxjs/toolkit';

/** The time that screens show, updated each minute. Thunks read `services.device.clock` instead. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { timestamp: 0, localDate: '1970-01-01', localHour: 0 },
  reducers: { clockTicked: (state, action) => action.payload },
  selectors: {
    selectTimestamp: (clock) => clock.timestamp,
    selectLocalDate: (clock) => clock.localDate,
    selectLocalHour: (clock) => clock.localHour,
  },
});

export const { selectTimestamp, selectLocalDate, selectLocalHour } = clockSlice.selectors;

export const refreshClock =
  () =>
  (dispatch, getState, { device: { clock } }) =>
    dispatch(
      clockSlice.actions.clockTicked({
        timestamp: clock.getNow().getTime(),
        localDate: clock.getLocalDate(),
        localHour: clock.getLocalHour(),
      }),
    );

/** Returns 'night', 'morning', 'afternoon' or 'evening'. */
export function selectDayPeriod(state) {
  const localHour = selectLocalHour(state);
  if (localHour < 5) return 'night';
  if (localHour < 12) return 'morning';
  return localHour < 18 ? 'afternoon' : 'evening';
}
