import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays } from './dates.js';
import { buildDedupeKey } from './sparks.js';
import { calculateProgress, EMPTY_SPARK_SUMMARY, summarizeSparkMonths } from './sparkSummary.js';

const LOCAL_DATE = '2027-03-10';

function buildEvent(source, daysAgo) {
  const date = addDays(LOCAL_DATE, -daysAgo);
  const fields = { date, routineId: 'routine', courseId: 'course', stepId: date, articleId: date };
  return { dedupeKey: buildDedupeKey(source, fields), localDate: date };
}

const calculateQueuedProgress = (pendingEvents) =>
  calculateProgress({ summary: EMPTY_SPARK_SUMMARY, pendingEvents, localDate: LOCAL_DATE });

/** Confirms `events` one at a time, rewriting the event's month as the phone does. */
function summarizeOneByOne(events) {
  const eventSets = { '2027-02': new Set(), '2027-03': new Set() };
  return events.reduce((summary, event) => {
    const month = event.localDate.slice(0, 7);
    return summarizeSparkMonths(summary, { [month]: [...eventSets[month].add(event)] });
  }, EMPTY_SPARK_SUMMARY);
}

test('a seventh day in a row adds the bonus while its event is still queued', () => {
  const events = [0, 1, 2, 3, 4, 5, 6].map((daysAgo) => buildEvent('journal', daysAgo));

  assert.deepEqual(calculateQueuedProgress(events), {
    sparkCount: 55,
    level: 1,
    streakDays: 7,
    activeDayCount: 7,
  });
});

test('any order or repetition of events gives the same progress', () => {
  const eventArbitrary = fc
    .tuple(fc.constantFrom('journal', 'step', 'article', 'routine'), fc.nat(16))
    .map(([source, daysAgo]) => buildEvent(source, daysAgo));
  const historyArbitrary = fc
    .uniqueArray(eventArbitrary, {
      selector: (event) => event.dedupeKey,
      maxLength: 60,
      size: 'max',
    })
    .chain((events) =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }),
      ),
    );

  const property = fc.property(historyArbitrary, ([events, deliveries]) => {
    const summary = summarizeOneByOne(deliveries);

    assert.deepEqual(
      calculateProgress({ summary, pendingEvents: [], localDate: LOCAL_DATE }),
      calculateQueuedProgress(events),
    );
  });
  fc.assert(property, { seed: 1 });
});
