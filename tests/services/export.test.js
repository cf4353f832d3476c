import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createExport } from '@stillspark/mobile/src/store/dataTransferThunks.js';
import { signOut } from '@stillspark/mobile/src/store/session/sessionThunks.js';

import { awardJournalDays, storeEntries } from '../support/testAccount.js';
import { launchNewAccount, launchStore } from './support/storeApp.js';
import { previewFile, shareExport, TRANSFER_OPTIONS } from './support/transfers.js';

const readExport = async (app) => JSON.parse(await shareExport(app));

async function launchWithEntry() {
  const app = await launchNewAccount();
  const entries = await storeEntries(app.getUser(), [{ date: '2027-03-01' }]);
  return { ...app, entries };
}

test('an export has the four documented parts', async () => {
  const content = await readExport(await launchNewAccount());

  assert.deepEqual(Object.keys(content), ['formatVersion', 'exportedAt', 'server', 'device']);
});

test("an export holds the server's record of the user", async () => {
  const app = await launchNewAccount();

  assert.equal((await readExport(app)).server.user.email, app.credentials.email);
});

test('an export holds every page of a collection', async () => {
  const app = await launchNewAccount();
  await storeEntries(app.getUser(), Array(45).fill({ date: '2027-03-01' }));

  assert.equal((await readExport(app)).device.journalEntries.length, 45);
});

test('an export holds a draft whose autosave is still pending', async () => {
  const app = await launchNewAccount();
  app.getUser().drafts.saveDraft('entry-new', { freeText: 'Half a thought' });

  assert.equal((await readExport(app)).device.drafts[0].value.freeText, 'Half a thought');
});

test('an offline export has no server part', async () => {
  const app = await launchWithEntry();
  app.phone.device.network.setIsOnline(false);

  const { server, device } = await readExport(app);

  assert.deepEqual([server, device.journalEntries], [null, app.entries]);
});

test('an offline export holds the unsent spark events', async () => {
  const app = await launchNewAccount();
  app.phone.device.network.setIsOnline(false);
  await awardJournalDays(app.getUser(), { startDate: '2027-03-01', dayCount: 1 });

  assert.deepEqual((await readExport(app)).device.unsentSparkEvents, [
    { dedupeKey: 'journal:2027-03-01', localDate: '2027-03-01' },
  ]);
});

test('an export counts a corrupted record', async () => {
  const app = await launchWithEntry();
  const [entryPath] = app.phone.fileContents.keys();
  app.phone.fileContents.set(entryPath, 'corrupted');

  assert.equal((await readExport(app)).device.unreadableRecordCount, 1);
});

test('an export says when the record keys are missing', async () => {
  const { phone, getUser } = await launchWithEntry();
  phone.secureValues.delete(`user.${getUser().userId}.recordKeys`);

  assert.equal((await readExport(await launchStore(phone))).device.areRecordKeysMissing, true);
});

test('an aborted export rejects', async () => {
  const app = await launchWithEntry();
  const transfer = { ...TRANSFER_OPTIONS, signal: AbortSignal.abort() };

  await assert.rejects(app.dispatch(createExport(transfer)), { code: 'transfer_aborted' });
});

const cacheRemovals = {
  'the next launch': (app) => launchStore(app.phone),
  'a sign-out': (app) => app.dispatch(signOut({ shouldErase: false })),
};

for (const [description, runAction] of Object.entries(cacheRemovals)) {
  test(`${description} removes the cached plaintext files`, async () => {
    const app = await launchWithEntry();
    await previewFile(app, await shareExport(app));

    await runAction(app);

    assert.equal(app.phone.device.documents.cachedNames.size, 0);
  });
}
