import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createRoutine } from '@stillspark/mobile/src/store/routines/routineThunks.js';
import { selectSettings } from '@stillspark/mobile/src/store/settingsSlice.js';
import { selectProgress } from '@stillspark/mobile/src/store/sparks/sparksSlice.js';

import { buildEntry, storeEntries } from '../support/testAccount.js';
import { launchNewAccount, launchSecondPhone } from './support/storeApp.js';
import {
  previewFile,
  readRecords,
  restoreFile,
  shareBackup,
  shareExport,
  storeRecords,
} from './support/transfers.js';

const ROUTINE = { name: 'Stretch', days: [1], time: '07:00', activity: 'custom' };
const [ENTRY_A, ENTRY_B, ENTRY_C, ENTRY_D] = ['A', 'B', 'C', 'D'].map((freeText, index) =>
  buildEntry({ date: `2027-02-0${index + 1}`, freeText }),
);
const LATER_ENTRY_B = { ...ENTRY_B, freeText: 'Later B', updatedAt: '2027-02-20T12:00:00.000Z' };

const readEntryTexts = async (app) =>
  (await readRecords(app)).journalEntries.map((entry) => entry.freeText);

/** Returns a backup of `backupRecords`, and a second phone that holds `phoneRecords`. */
async function arrangeRestore(backupRecords, phoneRecords = {}) {
  const firstApp = await launchNewAccount();
  await storeRecords(firstApp, backupRecords);
  const app = await launchSecondPhone(firstApp);
  await storeRecords(app, phoneRecords);
  return { app, firstApp, backup: await shareBackup(firstApp) };
}

describe('a backup with A, B and C on a phone with a later B and a new D', () => {
  const arrangeScenario = () =>
    arrangeRestore(
      { journalEntries: [ENTRY_A, ENTRY_B, ENTRY_C] },
      { journalEntries: [LATER_ENTRY_B, ENTRY_D] },
    );

  test('the preview counts two new entries', async () => {
    const { app, backup } = await arrangeScenario();

    const { summary } = await previewFile(app, backup);

    assert.deepEqual(summary.addedCounts, { journalEntries: 2 });
  });

  test('the preview writes nothing', async () => {
    const { app, backup } = await arrangeScenario();

    await previewFile(app, backup);

    assert.deepEqual(await readEntryTexts(app), ['D', 'Later B']);
  });

  test('a restore gives four entries with the later B', async () => {
    const { app, backup } = await arrangeScenario();

    await restoreFile(app, backup);

    assert.deepEqual(await readEntryTexts(app), ['D', 'C', 'Later B', 'A']);
  });

  test('a second restore changes no file', async () => {
    const { app, backup } = await arrangeScenario();
    await restoreFile(app, backup);
    const expectedFiles = new Map(app.phone.fileContents);

    await restoreFile(app, backup);

    assert.deepEqual(app.phone.fileContents, expectedFiles);
  });

  test('a restore awards no sparks', async () => {
    const { app, backup } = await arrangeScenario();

    await restoreFile(app, backup);

    assert.equal(selectProgress(app.getState()).sparkCount, 0);
  });
});

test("a later edit in the backup replaces the phone's", async () => {
  const { app, backup } = await arrangeRestore(
    { journalEntries: [LATER_ENTRY_B] },
    { journalEntries: [ENTRY_B] },
  );

  await restoreFile(app, backup);

  assert.deepEqual(await readEntryTexts(app), ['Later B']);
});

test('the draft of an entry that was saved again since is not restored', async () => {
  const draft = { id: `entry-${ENTRY_B.id}`, value: { ...ENTRY_B, typedTag: '' } };
  const { app, backup } = await arrangeRestore(
    { journalEntries: [ENTRY_B], drafts: [draft] },
    { journalEntries: [LATER_ENTRY_B] },
  );

  await restoreFile(app, backup);

  assert.deepEqual((await readRecords(app)).drafts, []);
});

test('an invalid record in an authentic backup does not block the others', async () => {
  const { app, backup } = await arrangeRestore({
    journalEntries: [ENTRY_A, { ...ENTRY_B, prompts: null }],
  });

  const { invalidCount } = await restoreFile(app, backup);

  assert.deepEqual([invalidCount, await readEntryTexts(app)], [1, ['A']]);
});

test("a restore makes the backup's date the last backup date", async () => {
  const { app, backup } = await arrangeRestore({ journalEntries: [ENTRY_A] });

  await restoreFile(app, backup);

  assert.equal(selectSettings(app.getState()).lastBackupDate, '2027-03-01');
});

test('a restore that a full disk interrupted completes when repeated', async () => {
  const { app, backup } = await arrangeRestore({ journalEntries: [ENTRY_A, ENTRY_B, ENTRY_C] });
  app.phone.interceptCalls(({ name }, runOriginal) => {
    if (name === 'files.writeText' && app.phone.fileContents.size === 1) throw new Error('ENOSPC');
    return runOriginal();
  });
  await assert.rejects(restoreFile(app, backup), { code: 'restore_incomplete' });
  app.phone.interceptCalls(null);

  await restoreFile(app, backup);

  assert.deepEqual(await readEntryTexts(app), ['C', 'B', 'A']);
});

test("another account's export is restored under the signed-in user's id", async () => {
  const otherApp = await launchNewAccount();
  await storeEntries(otherApp.getUser(), [{ date: '2027-02-01' }]);
  const app = await launchNewAccount();

  await restoreFile(app, await shareExport(otherApp));

  assert.equal((await readRecords(app)).journalEntries[0].userId, app.getUser().userId);
});

test('a restore stops at ten routines', async () => {
  const { app, firstApp } = await arrangeRestore({});
  for (const { dispatch } of Array(6).fill([app, firstApp]).flat()) {
    await dispatch(createRoutine(ROUTINE));
  }

  const { excessRoutineCount } = await restoreFile(app, await shareBackup(firstApp));

  assert.deepEqual([excessRoutineCount, (await readRecords(app)).routines.length], [2, 10]);
});

describe('a file that another app has saved again', () => {
  const addByteOrderMark = (text) => `\uFEFF${text}`;
  const convertToCrlf = (text) => text.replaceAll('\n', '\r\n');
  const convertToOffset = (text) => text.replaceAll('12:00:00.000Z', '17:30:00+05:30');
  const cases = [
    ['an export with a byte order mark', shareExport, addByteOrderMark],
    ['an export with CRLF', shareExport, convertToCrlf],
    ['an export on one line', shareExport, (text) => JSON.stringify(JSON.parse(text))],
    ['an export with an offset in a timestamp', shareExport, convertToOffset],
    ['a backup with a byte order mark', shareBackup, addByteOrderMark],
    ['a backup with CRLF', shareBackup, convertToCrlf],
    ['a backup without its final line end', shareBackup, (text) => text.trimEnd()],
  ];

  for (const [description, shareFile, convertText] of cases) {
    test(`${description} is restored`, async () => {
      const { app, firstApp } = await arrangeRestore({ journalEntries: [ENTRY_A] });

      await restoreFile(app, convertText(await shareFile(firstApp)));

      assert.deepEqual((await readRecords(app)).journalEntries, [ENTRY_A]);
    });
  }
});
