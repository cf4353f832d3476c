import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, DAY_MS } from '@stillspark/core';
import * as fc from 'fast-check';

import { createOnboardedUser } from '../support/apiClient.js';
import {
  buildJournalEvent,
  buildRoutineEvent,
  listEvents,
  uploadEvents,
} from '../support/sparkEvents.js';
import { describeOnEachStore } from '../support/testApi.js';

const DAY_COUNT = 30;
const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 20 };

// A history has one character a day: j for a journal entry, r for a routine, a space for neither.
const historyArbitrary = fc.string({
  unit: fc.constantFrom(...'jjjjjjrrrrr '),
  minLength: DAY_COUNT,
  maxLength: DAY_COUNT,
});

function buildEvents(history) {
  return [...history].flatMap((activity, index) => {
    const localDate = addDays('2027-03-01', index);
    if (activity === ' ') return [];
    return activity === 'j' ? buildJournalEvent(localDate) : buildRoutineEvent(localDate);
  });
}

/** An oracle that shares no code with the server: each seven active days in a row is a bonus. */
function calculateExpectedResult(history) {
  const countMatches = (pattern) => [...history.matchAll(pattern)].length;
  const bonusCount = countMatches(/\S{7}/g);
  return {
    total: 5 * countMatches(/j/g) + 3 * countMatches(/r/g) + 20 * bonusCount,
    bonusKeys: Array.from({ length: bonusCount }, (_, index) => `streak:${index + 1}`),
  };
}

function summarizeEvents(events) {
  return {
    total: events.reduce((total, event) => total + event.amount, 0),
    bonusKeys: events
      .filter((event) => event.source === 'streak')
      .map((event) => event.dedupeKey)
      .sort(),
  };
}

describeOnEachStore('spark events', (api) => {
  async function uploadAsNewUser(uploads, batchSize) {
    api.setTime('2027-03-01T12:00:00Z');
    const { client } = await createOnboardedUser(api.client);
    api.advanceTime(DAY_COUNT * DAY_MS);
    for (let index = 0; index < uploads.length; index += batchSize) {
      await uploadEvents(client, uploads.slice(index, index + batchSize));
    }
    return listEvents(client);
  }

  test('earn the same in any order, repetition or batching', async () => {
    const property = fc.asyncProperty(historyArbitrary, fc.gen(), async (history, generate) => {
      const events = buildEvents(history);
      const repeatedEvents = [...events, ...generate(fc.subarray, events)];
      const uploads = generate(fc.shuffledSubarray, repeatedEvents, {
        minLength: repeatedEvents.length,
      });

      const storedEvents = await uploadAsNewUser(
        uploads,
        generate(fc.integer, { min: 1, max: 12 }),
      );

      assert.deepEqual(summarizeEvents(storedEvents), calculateExpectedResult(history));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
