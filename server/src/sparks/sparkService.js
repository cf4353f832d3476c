import { randomUUID } from 'node:crypto';

import { getSparkAmount, getSparkSource, isContentKey } from '@stillspark/core';

import { runWithUserLock } from '../account/userLock.js';
import { ApiError } from '../apiError.js';
import { getDateInTimeZone } from '../time.js';
import { planAwards } from './planAwards.js';

function buildSparkEvent({ dedupeKey, localDate }, userId, now) {
  return {
    id: randomUUID(),
    userId,
    source: getSparkSource(dedupeKey),
    amount: getSparkAmount(dedupeKey),
    dedupeKey,
    localDate,
    createdAt: now.toISOString(),
  };
}

/** Returns the response, or null when another request appended events after the ledger was read. */
async function tryRecordEvents({ sparkEvents }, { user, uploads, unknownContentKeys, now }) {
  const ledger = await sparkEvents.findLedger(user.id, uploads);
  if (!ledger) throw new ApiError('unauthorized');

  const dateRange = {
    signUpDate: getDateInTimeZone(new Date(user.createdAt), user.timezone),
    currentDate: getDateInTimeZone(now, user.timezone),
  };
  const plan = planAwards(uploads, { ledger, dateRange, unknownContentKeys });
  const newEvents = plan.newAwards.map((award) => buildSparkEvent(award, user.id, now));

  if (newEvents.length > 0) {
    const wasAppended = await sparkEvents.appendToLedger(user.id, {
      expectedEventCount: ledger.eventCount,
      events: newEvents,
      activityRuns: plan.activityRuns,
    });
    if (!wasAppended) return null;
  }
  return {
    events: [...plan.knownEvents, ...newEvents],
    rejectedEvents: plan.rejectedEvents,
    eventCount: ledger.eventCount + newEvents.length,
  };
}

export function createSparkService({ repositories, contentService, clock }) {
  return {
    /** Ignores the entitlement: a step finished offline during the trial can arrive after it. */
    async recordEvents(user, uploads) {
      const contentKeys = uploads.map((upload) => upload.dedupeKey).filter(isContentKey);
      const unknownContentKeys = await contentService.findUnknownKeys(contentKeys);
      const batch = { user, uploads, unknownContentKeys, now: clock.getNow() };

      // One user's uploads rarely overlap, so the first attempt saves the round trips of a lock.
      const response = await tryRecordEvents(repositories, batch);
      if (response) return response;
      return runWithUserLock({ repositories, userId: user.id }, (transaction) =>
        tryRecordEvents(transaction, batch),
      );
    },

    listEvents: (userId) => repositories.sparkEvents.listByUserId(userId),
  };
}
