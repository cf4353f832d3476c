import { HOUR_MS, MINUTE_MS } from './dates.js';

export const PIN_LENGTH = 6;

const PIN_RESET_DELAY_MS = 24 * HOUR_MS;
// Indexed by the number of consecutive failed attempts. The last value applies to all higher counts.
const PIN_DELAY_MINUTES = [0, 0, 0, 0, 0, 1, 5, 15, 60];

/** Returns the milliseconds from `timestamp` until the next PIN attempt is accepted. */
export function getPinDelayMs({ failedAttemptCount, lastFailureTimestamp }, timestamp) {
  const delayMinutes = PIN_DELAY_MINUTES[failedAttemptCount] ?? PIN_DELAY_MINUTES.at(-1);
  // A failure recorded while the clock was years ahead must not delay the owner for years.
  const elapsedMs = Math.abs(timestamp - lastFailureTimestamp);
  return Math.max(0, delayMinutes * MINUTE_MS - elapsedMs);
}

/** Returns the milliseconds from `timestamp` until a requested PIN reset can be completed. */
export function getPinResetDelayMs({ resetRequestTimestamp }, timestamp) {
  const elapsedMs = Math.max(0, timestamp - resetRequestTimestamp);
  return Math.max(0, PIN_RESET_DELAY_MS - elapsedMs);
}
