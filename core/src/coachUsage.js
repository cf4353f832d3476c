import { HOUR_MS, MINUTE_MS } from './dates.js';
import { COACH_DAILY_MESSAGE_LIMIT } from './validation/coach.js';

// A pause of this length between replies counts as a break.
const MIN_BREAK_MS = 15 * MINUTE_MS;

/** The phone's count of answered messages. `chatStartedAt` and `lastReplyAt` are timestamps. */
export const INITIAL_COACH_USAGE = {
  localDate: null,
  messageCount: 0,
  chatStartedAt: 0,
  lastReplyAt: 0,
};

const countMessages = (usage, localDate) =>
  usage.localDate === localDate ? usage.messageCount : 0;
const isChatActive = (usage, timestamp) => timestamp - usage.lastReplyAt < MIN_BREAK_MS;

export function addReplyToUsage(usage, { localDate, timestamp }) {
  return {
    localDate,
    messageCount: countMessages(usage, localDate) + 1,
    chatStartedAt: isChatActive(usage, timestamp) ? usage.chatStartedAt : timestamp,
    lastReplyAt: timestamp,
  };
}

export function countRemainingMessages(usage, localDate) {
  return Math.max(COACH_DAILY_MESSAGE_LIMIT - countMessages(usage, localDate), 0);
}

export function isBreakDue(usage, timestamp) {
  return isChatActive(usage, timestamp) && usage.lastReplyAt - usage.chatStartedAt >= HOUR_MS;
}
