import { MINUTE_MS } from '@stillspark/core';
import { getCalendars } from 'expo-localization';

import { createLocalTimeReader } from './localTime.js';

// In Hermes, Date keeps the time zone that the app started in. A new Intl format asks the system.
const getLocalTime = () => createLocalTimeReader()(new Date());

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
  getLocalDate: () => getLocalTime().localDate,
  getLocalHour: () => getLocalTime().localHour,
  getTimezone: () => getCalendars()[0].timeZone,
  subscribeToTicks,
};
