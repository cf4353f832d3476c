import { createLocalTimeReader } from '@stillspark/mobile/src/device/localTime.js';

import { createEmitter } from './emitter.js';

/** A clock that runs at real speed from a time and a zone that can be set. */
export function createAdjustableClock(initialTimezone) {
  const ticks = createEmitter();
  let offsetMs = 0;
  let currentTimezone;
  let readLocalTime;

  const getNow = () => new Date(Date.now() + offsetMs);

  function setTimezone(timeZone) {
    readLocalTime = createLocalTimeReader(timeZone);
    currentTimezone = timeZone;
    ticks.emitEvent();
  }

  function setOffsetMs(nextOffsetMs) {
    offsetMs = nextOffsetMs;
    ticks.emitEvent();
  }

  setTimezone(initialTimezone);
  return {
    getNow,
    getLocalDate: () => readLocalTime(getNow()).localDate,
    getLocalHour: () => readLocalTime(getNow()).localHour,
    getTimezone: () => currentTimezone,
    subscribeToTicks: ticks.addListener,
    emitTick: ticks.emitEvent,
    getOffsetMs: () => offsetMs,
    setOffsetMs,
    setTimezone,
  };
}
