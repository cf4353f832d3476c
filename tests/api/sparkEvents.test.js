import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { addDays, DAY_MS } from '@stillspark/core';

import { countParallelOutcomes, createOnboardedUser } from '../support/apiClient.js';
import {
  buildJournalEvent,
  buildRoutineEvent,
  getSparkTotal,
  listEvents,
  uploadEvents,
} from '../support/sparkEvents.js';
import { describeOnEachStore } from '../support/testApi.js';

const SIGN_UP_DATE = '2027-03-01';

const REJECTION_CASES = [
  ['a bonus key', 'streak:1', SIGN_UP_DATE, 'invalid_key'],
  ['an unknown source', 'coach:1', SIGN_UP_DATE, 'invalid_key'],
  ['a routine id that is no UUID', 'routine:my walk:2027-03-01', SIGN_UP_DATE, 'invalid_key'],
  ['an unknown step', 'step:stress:missing', SIGN_UP_DATE, 'unknown_content'],
  ['an unknown article', 'article:missing', SIGN_UP_DATE, 'unknown_content'],
  ['a key with another date', 'journal:2027-03-02', SIGN_UP_DATE, 'date_mismatch'],
  ['a date two days before sign-up', 'journal:2027-02-27', '2027-02-27', 'date_out_of_range'],
  ['a date after tomorrow', 'journal:2027-03-03', '2027-03-03', 'date_out_of_range'],
];

const buildJournalRun = (startDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => buildJournalEvent(addDays(startDate, index)));

describeOnEachStore('POST /spark-events', (api) => {
  let user;
  const sendEvents = async (...events) => (await uploadEvents(user.client, events)).body;
  const getBundle = async () => (await user.client.get('/content/bundle')).body;

  beforeEach(async () => {
    user = await createOnboardedUser(api.client);
  });

  test('derives the award from the key alone', async () => {
    const body = await sendEvents({
      ...buildJournalEvent(SIGN_UP_DATE),
      amount: 500,
      source: 'step',
    });

    assert.deepEqual(body, {
      events: [
        {
          id: body.events[0].id,
          userId: user.id,
          source: 'journal',
          amount: 5,
          dedupeKey: 'journal:2027-03-01',
          localDate: '2027-03-01',
          createdAt: '2027-03-01T12:00:00.000Z',
        },
      ],
      rejectedEvents: [],
      eventCount: 1,
    });
  });

  test('acknowledges a known key with the stored event', async () => {
    const firstBody = await sendEvents(buildJournalEvent(SIGN_UP_DATE));
    api.advanceTime(DAY_MS);

    assert.deepEqual(await sendEvents(buildJournalEvent(SIGN_UP_DATE)), firstBody);
  });

  test('awards a key that another user has', async () => {
    const otherUser = await createOnboardedUser(api.client);
    await uploadEvents(otherUser.client, buildJournalRun(SIGN_UP_DATE, 2));

    await sendEvents(buildJournalEvent(SIGN_UP_DATE));

    assert.equal(await getSparkTotal(user.client), 5);
  });

  test('awards 10 for a premium step uploaded after the trial', async () => {
    const { courses, steps } = await getBundle();
    const courseId = courses.find((course) => course.premium).id;
    const stepId = steps.find((step) => step.courseId === courseId).id;
    api.advanceTime(8 * DAY_MS);

    await sendEvents({ dedupeKey: `step:${courseId}:${stepId}`, localDate: SIGN_UP_DATE });

    assert.equal(await getSparkTotal(user.client), 10);
  });

  test('awards 5 once for an article read on two dates', async () => {
    const dedupeKey = `article:${(await getBundle()).articles[0].id}`;

    await sendEvents(
      { dedupeKey, localDate: '2027-03-01' },
      { dedupeKey, localDate: '2027-03-02' },
    );

    assert.equal(await getSparkTotal(user.client), 5);
  });

  for (const [name, dedupeKey, localDate, code] of REJECTION_CASES) {
    test(`rejects ${name}`, async () => {
      const { rejectedEvents } = await sendEvents({ dedupeKey, localDate });

      assert.deepEqual(rejectedEvents, [{ dedupeKey, code }]);
    });
  }

  test('accepts the dates from the day before sign-up to tomorrow', async () => {
    assert.equal((await sendEvents(...buildJournalRun('2027-02-28', 3))).eventCount, 3);
  });

  test('stores the valid events of a partly rejected batch', async () => {
    await sendEvents(buildJournalEvent('2020-01-01'), buildJournalEvent(SIGN_UP_DATE));

    assert.equal(await getSparkTotal(user.client), 5);
  });

  test('rejects the eleventh routine of a date', async () => {
    await sendEvents(...Array.from({ length: 9 }, () => buildRoutineEvent(SIGN_UP_DATE)));
    const eleventhEvent = buildRoutineEvent(SIGN_UP_DATE);

    const { rejectedEvents } = await sendEvents(buildRoutineEvent(SIGN_UP_DATE), eleventhEvent);

    assert.deepEqual(rejectedEvents, [
      { dedupeKey: eleventhEvent.dedupeKey, code: 'routine_limit_reached' },
    ]);
  });

  test('returns the bonus with the seventh day', async () => {
    api.advanceTime(6 * DAY_MS);
    await sendEvents(...buildJournalRun(SIGN_UP_DATE, 6));

    const { events } = await sendEvents(buildJournalEvent('2027-03-07'));

    assert.deepEqual(
      events.map((event) => `${event.dedupeKey} +${event.amount}`),
      ['journal:2027-03-07 +5', 'streak:1 +20'],
    );
  });

  test('includes bonuses in eventCount', async () => {
    api.advanceTime(6 * DAY_MS);

    assert.equal((await sendEvents(...buildJournalRun(SIGN_UP_DATE, 7))).eventCount, 8);
  });

  test('pays no third bonus when a late event joins two seven-day runs', async () => {
    api.advanceTime(15 * DAY_MS);
    await sendEvents(...buildJournalRun('2027-03-01', 7), ...buildJournalRun('2027-03-09', 7));

    await sendEvents(buildJournalEvent('2027-03-08'));

    assert.equal(await getSparkTotal(user.client), 115);
  });

  test('pays the bonus for seven days uploaded in parallel', async () => {
    api.advanceTime(6 * DAY_MS);
    const events = buildJournalRun(SIGN_UP_DATE, 7);

    await countParallelOutcomes(7, (index) => uploadEvents(user.client, [events[index]]));

    assert.equal(await getSparkTotal(user.client), 55);
  });

  test('stores a batch of 200', async () => {
    api.advanceTime(80 * DAY_MS);
    const getDate = (index) => addDays(SIGN_UP_DATE, 2 * (index % 40));

    await sendEvents(
      ...Array.from({ length: 200 }, (_, index) => buildRoutineEvent(getDate(index))),
    );

    assert.equal((await listEvents(user.client)).length, 200);
  });

  test('refuses a batch of 201', async () => {
    const { outcome } = await uploadEvents(user.client, buildJournalRun(SIGN_UP_DATE, 201));

    assert.equal(outcome, '400 invalid_request events');
  });

  test('refuses a date that does not exist', async () => {
    const { outcome } = await uploadEvents(user.client, [buildJournalEvent('2027-02-30')]);

    assert.equal(outcome, '400 invalid_request events.0.localDate');
  });
});
