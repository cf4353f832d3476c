import {
  buildDedupeKey,
  countSummaryEvents,
  getSparkAmount,
  MAX_SPARK_EVENTS_PER_REQUEST,
  parseDedupeKey,
  toLocalDate,
} from '@stillspark/core';

import { ignoreAppError } from '../appError.js';
import { createTaskQueue } from '../taskQueue.js';
import { createSparkLedger } from './sparkLedger.js';

function changeEventDate({ dedupeKey }, localDate) {
  const { source, ...fields } = parseDedupeKey(dedupeKey);
  return { dedupeKey: buildDedupeKey(source, { ...fields, date: localDate }), localDate };
}

/** Awards sparks on the phone, and reconciles them with the server. */
export function createSparkService({ account, client, storage, collections }) {
  const ledger = createSparkLedger(storage);
  const enqueueAward = createTaskQueue();
  const enqueueSync = createTaskQueue();

  async function loadSparks() {
    const { summary, pendingEvents } = await ledger.readState();
    return { summary, pendingEvents };
  }

  /** Resolves to the number of sparks that `event` adds: 0 when it was awarded before. */
  const awardEvent = (event) =>
    enqueueAward(async () => {
      if (await ledger.hasEvent(event)) return 0;
      await ledger.queueEvent(event);
      return getSparkAmount(event.dedupeKey);
    });

  /**
   * Saves `record`, then awards `event`. The intent is written first, so that `recoverAwards` can
   * make the award after a crash or a failed write between the two. Resolves to the sparks stored.
   */
  const saveRecordWithAward = (collectionName, record, event) =>
    enqueueAward(async () => {
      const isNewEvent = !(await ledger.hasEvent(event));
      const { id, date, enrollmentId } = record;
      if (isNewEvent) {
        await ledger.addIntent({ event, collectionName, keyFields: { id, date, enrollmentId } });
      }
      await collections[collectionName].saveRecord(record);
      if (!isNewEvent) return 0;
      try {
        await ledger.queueEvent(event);
        return getSparkAmount(event.dedupeKey);
      } catch (error) {
        ignoreAppError(error);
        return 0;
      }
    });

  const recoverAwards = () =>
    enqueueAward(async () => {
      const { awardIntents } = await ledger.readState();
      for (const { event, collectionName, keyFields } of awardIntents) {
        if (await collections[collectionName].findRecord(keyFields)) await ledger.queueEvent(event);
      }
      if (awardIntents.length > 0) await ledger.clearIntents();
    });

  const postEvents = (events) => client.sendRequest('POST', '/spark-events', { events });

  /** An event that was earned under a wrong clock is sent again with the server's date. */
  async function uploadBatch(batch) {
    const response = await postEvents(batch);
    const misdatedEvents = response.rejectedEvents.filter(
      ({ code }) => code === 'date_out_of_range',
    );
    if (misdatedEvents.length === 0) return response;

    const localDate = toLocalDate(new Date(await account.fetchServerTimestamp()));
    const { events, eventCount } = await postEvents(
      misdatedEvents.map((event) => changeEventDate(event, localDate)),
    );
    return { events: [...response.events, ...events], eventCount };
  }

  /** Resolves to the number of events that the server holds. */
  async function uploadEvents(events) {
    let serverEventCount;
    for (let index = 0; index < events.length; index += MAX_SPARK_EVENTS_PER_REQUEST) {
      const batch = events.slice(index, index + MAX_SPARK_EVENTS_PER_REQUEST);
      const response = await uploadBatch(batch);
      await ledger.confirmEvents(batch, response.events);
      serverEventCount = response.eventCount;
    }
    return serverEventCount;
  }

  async function downloadAllEvents() {
    const { events } = await client.sendRequest('GET', '/spark-events');
    await ledger.replaceConfirmedEvents(events);
  }

  /** Uploads the queue, and downloads the history only when the event counts differ. */
  const syncSparks = () =>
    enqueueSync(async () => {
      const { pendingEvents, lastConfirmedEvent } = await ledger.readState();
      if (pendingEvents.length === 0 && lastConfirmedEvent === null) return downloadAllEvents();
      // Repeating a confirmed event changes nothing, and its response has the server's count.
      const events = pendingEvents.length > 0 ? pendingEvents : [lastConfirmedEvent];
      const serverEventCount = await uploadEvents(events);
      const { summary } = await ledger.readState();
      if (serverEventCount !== countSummaryEvents(summary)) await downloadAllEvents();
    });

  return { loadSparks, awardEvent, saveRecordWithAward, recoverAwards, syncSparks };
}
