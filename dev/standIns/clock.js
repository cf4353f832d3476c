import { createEmitter } from './emitter.js';

/** A clock that runs at real speed from a time and a zone that can be set. */
export function createAdjustableClock(initialTimezone) {
  const ticks = createEmitter();
  let offsetMs = 0;
  let dateFormat;
  let hourFormat;

  const getNow = () => new Date(Date.now() + offsetMs);

  function setTimezone(timeZone) {
    // Canadian English writes dates as YYYY-MM-DD.
    dateFormat = new Intl.DateTimeFormat('en-CA', { timeZone });
    hourFormat = new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' });
    ticks.emitEvent();
  }

  function setOffsetMs(nextOffsetMs) {
    offsetMs = nextOffsetMs;
    ticks.emitEvent();
  }

  setTimezone(initialTimezone);
  return {
    getNow,
    getLocalDate: () => dateFormat.format(getNow()),
    getLocalHour: () => Number(hourFormat.format(getNow())),
    getTimezone: () => dateFormat.resolvedOptions().timeZone,
    subscribeToTicks: ticks.addListener,
    emitTick: ticks.emitEvent,
    getOffsetMs: () => offsetMs,
    setOffsetMs,
    setTimezone,
  };
}
