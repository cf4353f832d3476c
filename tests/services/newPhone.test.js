import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { isBlank, isValidRecord } from '@stillspark/core';
import { deliverMessages, submitMessage } from '@stillspark/mobile/src/store/coach/coachThunks.js';
import { getComposerDraftId } from '@stillspark/mobile/src/store/coach/conversationThunks.js';
import { selectUserCourses } from '@stillspark/mobile/src/store/courses/courseSelectors.js';
import { createStepDraft, getStepDraftId } from '@stillspark/mobile/src/store/courses/stepDraft.js';
import { completeStep } from '@stillspark/mobile/src/store/courses/stepThunks.js';
import { selectBlankEntry } from '@stillspark/mobile/src/store/journal/journalSlice.js';
import {
  createEntry,
  getEntryDraftId,
} from '@stillspark/mobile/src/store/journal/journalThunks.js';
import { saveCheckIn } from '@stillspark/mobile/src/store/moods/checkInThunks.js';
import {
  checkRoutine,
  createRoutine,
  getRoutineDraftId,
} from '@stillspark/mobile/src/store/routines/routineThunks.js';
import { selectProgress } from '@stillspark/mobile/src/store/sparks/sparksSlice.js';
import { synchronizeUser } from '@stillspark/mobile/src/store/syncThunks.js';
import fc from 'fast-check';

import { storeEntries } from '../support/testAccount.js';
import { launchNewAccount, launchSecondPhone } from './support/storeApp.js';
import { readRecords, restoreFile, shareBackup, shareExport } from './support/transfers.js';

const ROUTINE = { name: 'Stretch', days: [1], time: '07:00', activity: 'custom' };
const FILE_WRITERS = { backup: shareBackup, export: shareExport };

/** Creates every kind of record through the app's own thunks, so that their shapes are real. */
async function createRecordOfEachKind(app) {
  const { dispatch, getState, services } = app;
  const { drafts } = app.getUser();
  const entry = { ...selectBlankEntry(getState()), freeText: 'Marker entry' };
  const [firstStep, secondStep] = selectUserCourses(getState())[0].steps;
  const conversationId = services.createId();

  await dispatch(createEntry(entry));
  await dispatch(saveCheckIn({ mood: 2, feelings: ['tired'] }));
  const draft = { ...createStepDraft(firstStep), text: 'Marker reflection' };
  await dispatch(completeStep({ courseId: firstStep.courseId, stepId: firstStep.id, draft }));
  await dispatch(createRoutine(ROUTINE));
  await dispatch(checkRoutine((await readRecords(app)).routines[0].id));
  await dispatch(submitMessage(conversationId, { text: 'I am worried about my exam' }));
  await dispatch(deliverMessages(conversationId));
  await dispatch(submitMessage(conversationId, { text: 'I want to hurt myself' }));
  await dispatch(submitMessage(conversationId, { text: 'My sister is home' }));
  await dispatch(deliverMessages(conversationId));
  await dispatch(synchronizeUser());
  await dispatch(submitMessage(services.createId(), { text: 'Unsent', sharedEntry: 'My day' }));

  drafts.saveDraft(getEntryDraftId(), { ...entry, typedTag: '' });
  drafts.saveDraft(getStepDraftId(secondStep.id), createStepDraft(secondStep));
  drafts.saveDraft(getRoutineDraftId(), { ...ROUTINE, name: '', days: [] });
  drafts.saveDraft(getComposerDraftId(), { text: 'Marker draft' });
  await drafts.flushDrafts();
}

describe('a user moves to an empty phone', () => {
  let firstApp;
  let expectedRecords;

  before(async () => {
    firstApp = await launchNewAccount();
    await createRecordOfEachKind(firstApp);
    expectedRecords = await readRecords(firstApp);
  });

  async function restoreOnSecondPhone(shareFile) {
    const app = await launchSecondPhone(firstApp);
    await restoreFile(app, await shareFile(firstApp));
    return app;
  }

  test('the first phone has a record in every collection', () => {
    const isEmpty = (collectionName) => expectedRecords[collectionName].length === 0;

    assert.deepEqual(Object.keys(expectedRecords).filter(isEmpty), []);
  });

  test('sparks return on sign-in', async () => {
    const app = await launchSecondPhone(firstApp);

    assert.equal(selectProgress(app.getState()).sparkCount, 18);
  });

  test('the course position returns on sign-in', async () => {
    const app = await launchSecondPhone(firstApp);

    assert.equal(selectUserCourses(app.getState())[0].steps[0].status, 'completed');
  });

  for (const [fileKind, shareFile] of Object.entries(FILE_WRITERS)) {
    test(`every record returns from the ${fileKind}`, async () => {
      const records = await readRecords(await restoreOnSecondPhone(shareFile));

      // Signing in has already rebuilt the enrollment from its step event, with new timestamps.
      const { createdAt, updatedAt } = records.enrollments[0];
      const enrollments = [{ ...expectedRecords.enrollments[0], createdAt, updatedAt }];
      assert.deepEqual(records, { ...expectedRecords, enrollments });
    });
  }

  test("a restored routine's reminder is scheduled", async () => {
    const { phone } = await restoreOnSecondPhone(shareBackup);

    assert.ok((await phone.reminders.listScheduledIds()).includes(expectedRecords.routines[0].id));
  });

  test('a restored unsent message is not sent by a sync', async () => {
    const app = await restoreOnSecondPhone(shareBackup);

    await app.dispatch(synchronizeUser());

    assert.ok(!app.phone.requests.some(({ path }) => path === '/coach/messages'));
  });

  test('the backup holds no plaintext', async () => {
    assert.doesNotMatch(await shareBackup(firstApp), /Marker|journalEntries|2027-03/);
  });

  test('the draft of every published step is restorable', () => {
    const steps = selectUserCourses(firstApp.getState()).flatMap((course) => course.steps);
    const hasInvalidDraft = (step) =>
      !isValidRecord('drafts', { id: getStepDraftId(step.id), value: createStepDraft(step) });

    assert.deepEqual(steps.filter(hasInvalidDraft), []);
  });
});

// 'binary' is any code point except the surrogates, which an interrupted emoji can leave behind.
const anyCharacter = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('\uD83D', '\uDE00', '\0', '\n', '\r', '\u2028', '\uFEFF', '"', '\\', '.'),
);
const anyText = fc.string({ unit: anyCharacter, minLength: 1, maxLength: 30 });
const anyEntry = fc.record({
  date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-02-28'),
  freeText: anyText.filter((text) => !isBlank(text)),
  prompts: fc.array(fc.record({ q: anyText, a: anyText }), { maxLength: 3 }),
  tags: fc.array(anyText, { maxLength: 3 }),
});

for (const [fileKind, shareFile] of Object.entries(FILE_WRITERS)) {
  async function assertRoundTrip([firstApp, secondApp], entryFields) {
    [firstApp, secondApp].forEach((app) => app.phone.fileContents.clear());
    const entries = await storeEntries(firstApp.getUser(), entryFields);

    await restoreFile(secondApp, await shareFile(firstApp));

    const { journalEntries } = await readRecords(secondApp);
    assert.deepEqual(new Set(journalEntries), new Set(structuredClone(entries)));
  }

  describe(`the ${fileKind} round trip`, () => {
    const apps = [];

    before(async () => {
      apps.push(await launchNewAccount());
      apps.push(await launchSecondPhone(apps[0]));
    });

    test('preserves arbitrary Unicode', async () => {
      const anyEntries = fc.array(anyEntry, { maxLength: 25, size: 'max' });
      const property = fc.asyncProperty(anyEntries, (fields) => assertRoundTrip(apps, fields));

      await fc.assert(property, { seed: 7, numRuns: 30 });
    });

    test('preserves entries that are longer than one read', async () => {
      const fields = { date: '2027-02-01', freeText: '😀é'.repeat(10000) };

      await assertRoundTrip(apps, Array(6).fill(fields));
    });
  });
}
