import { EMPTY_SPARK_SUMMARY, getSparkSource, summarizeSparkMonths } from '@stillspark/core';

import { createTaskQueue } from '../taskQueue.js';

const INITIAL_STATE = {
  summary: EMPTY_SPARK_SUMMARY,
  pendingEvents: [],
  // Awards whose record is being saved: `{ event, collectionName, keyFields }`.
  awardIntents: [],
  lastConfirmedEvent: null,
};

const getMonth = (event) => event.localDate.slice(0, 7);
const hasKey = (events, dedupeKey) => events.some((event) => event.dedupeKey === dedupeKey);

/**
 * The phone's copy of a user's spark events, each `{ dedupeKey, localDate }`.
 * Confirmed events are stored by month. Their summary and the queue share one value, so a launch
 * reads one value, and an event leaves the queue and enters the summary in one write.
 */
export function createSparkLedger(storage) {
  const enqueueTask = createTaskQueue();

  const readState = async () => (await storage.readValue('sparks')) ?? INITIAL_STATE;
  const readMonth = async (month) => (await storage.readValue(`sparks.${month}`)) ?? [];

  const updateState = (getChanges) =>
    enqueueTask(async () => {
      const state = await readState();
      await storage.writeValue('sparks', { ...state, ...(await getChanges(state)) });
    });

  async function isKnownEvent({ summary, pendingEvents }, event) {
    const month = getMonth(event);
    return (
      hasKey(pendingEvents, event.dedupeKey) ||
      event.dedupeKey in summary.contentDates ||
      (month in summary.monthTotals && hasKey(await readMonth(month), event.dedupeKey))
    );
  }

  /** Queues `event` unless it is known, and drops the intents to award it. */
  const queueEvent = (event) =>
    updateState(async (state) => ({
      pendingEvents: state.pendingEvents.concat((await isKnownEvent(state, event)) ? [] : [event]),
      awardIntents: state.awardIntents.filter(
        (intent) => intent.event.dedupeKey !== event.dedupeKey,
      ),
    }));

  /** Adds `serverEvents` to the months from `readBaseMonth`, and returns the months it wrote. */
  async function writeMonths(serverEvents, readBaseMonth) {
    const eventsByMonth = {};
    for (const { dedupeKey, localDate } of serverEvents) {
      // Bonuses are derived from the activity dates, so that they also work offline.
      if (getSparkSource(dedupeKey) === 'streak') continue;
      const month = getMonth({ localDate });
      eventsByMonth[month] ??= await readBaseMonth(month);
      if (!hasKey(eventsByMonth[month], dedupeKey))
        eventsByMonth[month].push({ dedupeKey, localDate });
    }
    for (const [month, events] of Object.entries(eventsByMonth)) {
      await storage.writeValue(`sparks.${month}`, events);
    }
    return eventsByMonth;
  }

  const findAnyEvent = (eventsByMonth) => Object.values(eventsByMonth).at(-1)?.at(-1) ?? null;

  /** Removes `sentEvents` from the queue, and stores the `serverEvents` that answered them. */
  const confirmEvents = (sentEvents, serverEvents) =>
    updateState(async (state) => {
      const eventsByMonth = await writeMonths(serverEvents, readMonth);
      return {
        summary: summarizeSparkMonths(state.summary, eventsByMonth),
        pendingEvents: state.pendingEvents.filter((event) => !hasKey(sentEvents, event.dedupeKey)),
        lastConfirmedEvent: findAnyEvent(eventsByMonth) ?? state.lastConfirmedEvent,
      };
    });

  /** Replaces the confirmed events with the server's complete list. */
  const replaceConfirmedEvents = (serverEvents) =>
    updateState(async (state) => {
      const eventsByMonth = await writeMonths(serverEvents, () => []);
      return {
        summary: summarizeSparkMonths(EMPTY_SPARK_SUMMARY, eventsByMonth),
        pendingEvents: state.pendingEvents.filter(
          (event) => !hasKey(serverEvents, event.dedupeKey),
        ),
        lastConfirmedEvent: findAnyEvent(eventsByMonth),
      };
    });

  return {
    readState: () => enqueueTask(readState),
    hasEvent: (event) => enqueueTask(async () => isKnownEvent(await readState(), event)),
    addIntent: (intent) =>
      updateState((state) => ({ awardIntents: [...state.awardIntents, intent] })),
    clearIntents: () => updateState(() => ({ awardIntents: [] })),
    queueEvent,
    confirmEvents,
    replaceConfirmedEvents,
  };
}
