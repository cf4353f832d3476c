import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays } from '@stillspark/core';

import { buildEntry } from '../support/testAccount.js';
import { createTestPhone } from '../support/testPhone.js';

const startEntryCollection = (phone) =>
  phone.startProcess().session.getUserServices('user-1').records.collections.journalEntries;

/** Edits an entry, kills the process in file operation `operationIndex`, and returns the texts after a relaunch. */
async function readTextsAfterAbortedEdit(operationIndex, { isWriteTorn }) {
  const phone = createTestPhone('');
  const entries = startEntryCollection(phone);
  const entry = buildEntry({ date: '2027-03-01', freeText: 'old' });
  await entries.saveRecord(entry);

  let operationCount = 0;
  const abort = new Promise((resolve) => {
    phone.interceptCalls(({ name, callArguments: [path, text] }, runOriginal) => {
      if (operationCount++ !== operationIndex) return runOriginal();
      resolve(phone.killProcess());
      return isWriteTorn && name === 'files.writeText'
        ? phone.fileContents.set(path, text.slice(0, 50))
        : runOriginal();
    });
  });
  await Promise.race([entries.saveRecord({ ...entry, freeText: 'new' }), abort]);
  phone.interceptCalls(null);

  const { records } = await startEntryCollection(phone).readAll();
  return records.map((record) => record.freeText);
}

// An edit lists the directory, writes, verifies, reads the earlier revision and deletes it.
const OPERATION_INDEXES = [0, 1, 2, 3, 4];

test('an edit aborted after any file operation leaves one whole entry', async () => {
  const texts = await Promise.all(
    OPERATION_INDEXES.map((index) => readTextsAfterAbortedEdit(index, { isWriteTorn: false })),
  );

  assert.deepEqual(texts, [['old'], ['new'], ['new'], ['new'], ['new']]);
});

test('an edit aborted in the middle of its write leaves the old entry', async () => {
  assert.deepEqual(await readTextsAfterAbortedEdit(1, { isWriteTorn: true }), ['old']);
});

async function createCollectionWithDates(dates) {
  const entries = startEntryCollection(createTestPhone(''));
  for (const date of dates) await entries.saveRecord(buildEntry({ date }));
  return entries;
}

test('pages return every record once, newest first', async () => {
  const dates = Array.from({ length: 80 }, (_, index) => addDays('2027-03-20', -index));
  const entries = await createCollectionWithDates(dates.toReversed());

  const { records } = await entries.readAll();

  assert.deepEqual(
    records.map((record) => record.date),
    dates,
  );
});

test('a date range includes both of its ends', async () => {
  const entries = await createCollectionWithDates([
    '2027-01-30',
    '2027-01-31',
    '2027-02-01',
    '2027-02-02',
  ]);

  const { records } = await entries.readAll({ startDate: '2027-01-31', endDate: '2027-02-01' });

  assert.deepEqual(
    records.map((record) => record.date),
    ['2027-02-01', '2027-01-31'],
  );
});

test('refuses an id that would leave the collection directory', () => {
  const entries = startEntryCollection(createTestPhone(''));

  assert.throws(
    () => entries.saveRecord(buildEntry({ date: '2027-03-01', id: '../other' })),
    RangeError,
  );
});
