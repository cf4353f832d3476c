import { MINUTE_MS, toLocalDate } from '@stillspark/core';
import { getCalendars } from 'expo-localization';

/** Calls `listener` at the start of each minute, which includes local midnight in every zone. */
function subscribeToTicks(listener) {
  let timer;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

export const clock = {
  getNow: () => new Date(),
  getLocalDate: () => toLocalDate(new Date()),
  getLocalHour: () => new Date().getHours(),
  getTimezone: () => getCalendars()[0].timeZone,
  subscribeToTicks,
};
