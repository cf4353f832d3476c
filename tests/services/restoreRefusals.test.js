import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import fc from 'fast-check';

import { storeEntries } from '../support/testAccount.js';
import { launchNewAccount, launchSecondPhone } from './support/storeApp.js';
import { restoreFile, shareBackup, shareExport } from './support/transfers.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };

/** The backup's lines are the header (0), three entries (1 to 3) and the trailer (4). */
const selectLines = (text, lineIndexes) =>
  lineIndexes.map((lineIndex) => `${text.split('\n')[lineIndex]}\n`).join('');

function editExport(text, editDevice) {
  const content = JSON.parse(text);
  editDevice(content.device);
  return JSON.stringify(content);
}

describe('a refused file changes nothing', () => {
  let app;
  let backup;
  let secondBackup;
  let exported;

  before(async () => {
    const firstApp = await launchNewAccount();
    const dates = ['2027-02-01', '2027-02-02', '2027-02-03'];
    await storeEntries(
      firstApp.getUser(),
      dates.map((date) => ({ date, freeText: 'Café' })),
    );
    backup = await shareBackup(firstApp);
    secondBackup = await shareBackup(firstApp);
    exported = await shareExport(firstApp);
    app = await launchSecondPhone(firstApp);
  });

  async function assertRefusal(content, expectedCode) {
    await assert.rejects(restoreFile(app, content), { code: expectedCode });
    assert.equal(app.phone.fileContents.size, 0);
  }

  const filesByErrorCode = {
    restore_truncated: {
      'a backup cut inside its header': () => backup.slice(0, 40),
      'a backup cut inside a line': () => backup.slice(0, -200),
      'a backup cut at the end of a line': () => selectLines(backup, [0, 1, 2, 3]),
      'an export cut inside a record': () => exported.slice(0, exported.lastIndexOf('Café')),
    },
    restore_altered: {
      'a backup with two lines swapped': () => selectLines(backup, [0, 1, 3, 2, 4]),
      'a backup with a line removed': () => selectLines(backup, [0, 1, 2, 4]),
      'a backup with a line repeated': () => selectLines(backup, [0, 1, 2, 3, 3, 4]),
      'a backup with a line after its trailer': () => selectLines(backup, [0, 1, 2, 3, 4, 1]),
      'a backup that ends with lines of another': () =>
        selectLines(backup, [0, 1, 2]) + selectLines(secondBackup, [3, 4]),
      'an export with a syntax error': () => exported.replace('"mood":3', '"mood":'),
      'an export whose last entry has mood 9': () =>
        editExport(exported, (device) => Object.assign(device.journalEntries[2], { mood: 9 })),
      'an export with a path as an id': () =>
        editExport(exported, (device) => Object.assign(device.journalEntries[2], { id: '../a' })),
      'an export whose collection is no array': () =>
        editExport(exported, (device) => Object.assign(device, { routines: {} })),
    },
    restore_newer_format: {
      'a backup of format 2': () => backup.replace('backup.1.', 'backup.2.'),
      'an export of format 2': () => exported.replace('"formatVersion": 1', '"formatVersion": 2'),
    },
    restore_other_account: {
      "another account's backup": async () => shareBackup(await launchNewAccount()),
    },
    restore_too_large: {
      'an export of 50 MB and one byte': () => Buffer.alloc(50000001, '{'),
    },
    restore_encoding: {
      'an export in Latin-1': () => Buffer.from(exported, 'latin1'),
      'an export in UTF-16': () => Buffer.from(`\uFEFF${exported}`, 'utf16le'),
    },
    restore_unrecognised: {
      'an empty file': () => '',
      'an image': () => Buffer.from('89504e470d0a1a0a', 'hex'),
      "another app's JSON": () => '{"entries": []}',
    },
  };

  for (const [expectedCode, files] of Object.entries(filesByErrorCode)) {
    for (const [description, createContent] of Object.entries(files)) {
      test(`${description} is ${expectedCode}`, async () => {
        await assertRefusal(await createContent(), expectedCode);
      });
    }
  }

  test('a backup with any one bit flipped is refused', async () => {
    const byteIndex = fc.nat(backup.length - 2);
    const property = fc.asyncProperty(byteIndex, fc.nat(7), async (index, bitIndex) => {
      const bytes = Buffer.from(backup);
      bytes[index] ^= 1 << bitIndex;

      await assertRefusal(bytes, /^restore_/);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a backup cut anywhere after its signature is restore_truncated', async () => {
    const byteCount = fc.integer({ min: 17, max: backup.length - 2 });
    const property = fc.asyncProperty(byteCount, (count) =>
      assertRefusal(backup.slice(0, count), 'restore_truncated'),
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a backup without a connection is offline', async (context) => {
    app.phone.device.network.setIsOnline(false);
    context.after(() => app.phone.device.network.setIsOnline(true));

    await assertRefusal(backup, 'offline');
  });
});
