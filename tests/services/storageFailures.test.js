import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { selectHasLock } from '@stillspark/mobile/src/store/appLock/appLockSlice.js';
import { setPin } from '@stillspark/mobile/src/store/appLock/appLockThunks.js';
import { selectPendingMessages } from '@stillspark/mobile/src/store/coach/coachSlice.js';
import { deliverMessages, submitMessage } from '@stillspark/mobile/src/store/coach/coachThunks.js';
import { applyRestore } from '@stillspark/mobile/src/store/dataTransferThunks.js';
import { selectBlankEntry } from '@stillspark/mobile/src/store/journal/journalSlice.js';
import {
  createEntry,
  findEntry,
  updateEntry,
} from '@stillspark/mobile/src/store/journal/journalThunks.js';
import { selectRecordsErrorCode } from '@stillspark/mobile/src/store/recordsSlice.js';
import { selectEntitlementState } from '@stillspark/mobile/src/store/session/sessionSlice.js';
import { purchasePlan } from '@stillspark/mobile/src/store/subscription/subscriptionThunks.js';

import { storeEntries } from '../support/testAccount.js';
import { failCalls, matchCalls } from './support/storageFaults.js';
import { launchNewAccount, launchStore } from './support/storeApp.js';
import { previewFile, restoreFile, shareBackup, TRANSFER_OPTIONS } from './support/transfers.js';

const writeEntry = ({ dispatch, getState }) =>
  dispatch(createEntry({ ...selectBlankEntry(getState()), freeText: 'A long day' }));

function failCallsAfterFirstRecord(phone, isMatch) {
  failCalls(phone, (call) => phone.fileContents.size > 0 && isMatch(call));
}

describe('a change that has been made is reported as a success', () => {
  test('an entry, when the sparks cannot be read afterwards', async () => {
    const app = await launchNewAccount();
    failCallsAfterFirstRecord(app.phone, matchCalls('keyValueStore.getItem', '.sparks'));

    await assert.doesNotReject(writeEntry(app));
  });

  test('a purchase, when the account cannot be cached', async () => {
    const { dispatch, getState, phone } = await launchNewAccount();
    failCalls(phone, matchCalls('keyValueStore.setItem'));

    await dispatch(purchasePlan('monthly'));

    assert.equal(selectEntitlementState(getState()), 'active');
  });

  test('a PIN, when the secure store cannot be read afterwards', async () => {
    const { dispatch, getState, getUser, phone } = await launchNewAccount();
    const isLockRead = matchCalls('secureStore.getItem', '.appLock');
    const lockKey = `user.${getUser().userId}.appLock`;
    failCalls(phone, (call) => phone.secureValues.has(lockKey) && isLockRead(call));

    await dispatch(setPin('135790'));

    assert.equal(selectHasLock(getState()), true);
  });

  test("a restore, when the backup's date cannot be stored", async () => {
    const app = await launchNewAccount();
    const backup = await shareBackup(app);
    failCalls(app.phone, matchCalls('keyValueStore.setItem', '.settings'));

    await assert.doesNotReject(restoreFile(app, backup));
  });
});

test('an entry announces no sparks that could not be stored', async () => {
  const app = await launchNewAccount();
  failCallsAfterFirstRecord(app.phone, matchCalls('keyValueStore.setItem'));

  assert.equal(await writeEntry(app), 0);
});

test('records open on a full disk while an award waits for recovery', async () => {
  const app = await launchNewAccount();
  failCallsAfterFirstRecord(app.phone, matchCalls('keyValueStore.setItem'));
  await writeEntry(app);

  const { getState } = await launchStore(app.phone);

  assert.equal(selectRecordsErrorCode(getState()), null);
});

test('a restore keeps a later edit whose file fails to read once', async () => {
  const app = await launchNewAccount();
  const [entry] = await storeEntries(app.getUser(), [{ date: '2027-03-01' }]);
  const backup = await shareBackup(app);
  await app.dispatch(updateEntry({ ...entry, freeText: 'Later edit' }));
  const { source } = await previewFile(app, backup);
  failCalls(app.phone, matchCalls('files.readText', entry.id), 1);

  await app.dispatch(applyRestore(TRANSFER_OPTIONS, source));

  assert.equal((await app.dispatch(findEntry(entry))).freeText, 'Later edit');
});

test('a flag that cannot be written leaves no reply without its message', async () => {
  const { dispatch, getUser, phone, services } = await launchNewAccount();
  const conversationId = services.createId();
  await dispatch(submitMessage(conversationId, { text: 'i want to' }));
  const isFileWrite = matchCalls('files.writeText');
  const hasStoredReply = () =>
    [...phone.fileContents.keys()].some((path) => path.includes('-reply'));
  failCalls(phone, (call) => isFileWrite(call) && hasStoredReply());
  await assert.rejects(dispatch(deliverMessages(conversationId)), { code: 'storage_failed' });

  await dispatch(submitMessage(conversationId, { text: 'die' }));

  assert.equal(await getUser().records.collections.messages.countRecords(), 0);
});

test('a flag that cannot be written waits for every removal after one has failed', async () => {
  const { dispatch, phone, services } = await launchNewAccount();
  const conversationId = services.createId();
  const listMessagePaths = () =>
    [...phone.fileContents.keys()].filter((path) => path.includes('/messages/'));
  await dispatch(submitMessage(conversationId, { text: 'hello' }));
  const [undeletablePath] = listMessagePaths();
  await dispatch(submitMessage(conversationId, { text: 'i want to' }));
  const failingCalls = [
    matchCalls('files.writeText'),
    matchCalls('files.deleteFile', undeletablePath),
  ];
  phone.interceptCalls(async (call, runOriginal) => {
    await flushMicrotasks();
    if (failingCalls.some((isMatch) => isMatch(call))) throw new Error('EIO');
    return runOriginal();
  });

  await dispatch(submitMessage(conversationId, { text: 'die' }));

  assert.deepEqual(listMessagePaths(), [undeletablePath]);
});

describe("when the coach's daily count fails", () => {
  test('every waiting message is still delivered', async () => {
    const { dispatch, getState, phone, services } = await launchNewAccount();
    const conversationId = services.createId();
    await dispatch(submitMessage(conversationId, { text: 'hello' }));
    await dispatch(submitMessage(conversationId, { text: 'school is a lot' }));
    failCalls(phone, matchCalls('keyValueStore.setItem', '.coach.usage'));

    await dispatch(deliverMessages(conversationId));

    assert.deepEqual(selectPendingMessages(getState(), conversationId), []);
  });

  test('a message is still screened with the one before it', async () => {
    const { dispatch, phone, services } = await launchNewAccount();
    const conversationId = services.createId();
    await dispatch(submitMessage(conversationId, { text: 'i want to' }));
    await dispatch(deliverMessages(conversationId));
    const app = await launchStore(phone);
    failCalls(phone, matchCalls('keyValueStore.getItem', '.coach.usage'));

    const result = await app.dispatch(submitMessage(conversationId, { text: 'die' }));

    assert.deepEqual(result, { flagged: true });
  });
});
