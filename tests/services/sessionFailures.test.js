import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { setPin } from '@stillspark/mobile/src/store/appLock/appLockThunks.js';
import { launchApp } from '@stillspark/mobile/src/store/lifecycleThunks.js';
import { applyAccount } from '@stillspark/mobile/src/store/session/accountThunks.js';
import { signIn } from '@stillspark/mobile/src/store/session/authThunks.js';
import {
  selectAccountStage,
  selectLaunchStatus,
} from '@stillspark/mobile/src/store/session/sessionSlice.js';
import { deleteAccount, signOut } from '@stillspark/mobile/src/store/session/sessionThunks.js';
import { updateSettings } from '@stillspark/mobile/src/store/settingsSlice.js';
import { selectProgress } from '@stillspark/mobile/src/store/sparks/sparksSlice.js';

import { awardJournalDays, storeEntries } from '../support/testAccount.js';
import { failCalls, matchCalls, suspendCall, truncateValues } from './support/storageFaults.js';
import { launchNewAccount, launchStore } from './support/storeApp.js';

async function launchWithEntry() {
  const app = await launchNewAccount();
  await storeEntries(app.getUser(), [{ date: '2027-03-01' }]);
  return app;
}

/** Resolves to the number of calls that satisfy `isMatch` during `operation`. */
async function countCalls(phone, isMatch, operation) {
  let callCount = 0;
  phone.interceptCalls((call, runOriginal) => {
    if (isMatch(call)) callCount += 1;
    return runOriginal();
  });
  await operation();
  return callCount;
}

describe('a damaged stored value', () => {
  for (const valueName of ['session', 'settings', 'sparks']) {
    test(`${valueName} does not block the launch`, async () => {
      const { dispatch, phone } = await launchNewAccount();
      await dispatch(updateSettings({ appearance: 'dark' }));
      truncateValues(phone.storedValues, `.${valueName}`);

      const { getState } = await launchStore(phone);

      assert.equal(selectLaunchStatus(getState()), 'ready');
    });
  }

  test('sparks return from the server', async () => {
    const { getUser, phone } = await launchNewAccount();
    await awardJournalDays(getUser(), { startDate: '2027-03-01', dayCount: 1 });
    await getUser().sparks.syncSparks();
    truncateValues(phone.storedValues, '.sparks');

    const { getState } = await launchStore(phone);

    assert.equal(selectProgress(getState()).sparkCount, 5);
  });

  test('appLock does not open the app', async () => {
    const { dispatch, phone } = await launchNewAccount();
    await dispatch(setPin('135790'));
    truncateValues(phone.secureValues, '.appLock');

    const { getState } = await launchStore(phone);

    assert.equal(selectLaunchStatus(getState()), 'failed');
  });
});

test('two simultaneous retries of a failed launch run one launch', async () => {
  const { phone } = await launchNewAccount();
  const isSessionRead = matchCalls('keyValueStore.getItem', 'device.session');
  failCalls(phone, isSessionRead);
  const { dispatch } = await launchStore(phone);

  const readCount = await countCalls(phone, isSessionRead, () =>
    Promise.all([dispatch(launchApp()), dispatch(launchApp())]),
  );

  assert.equal(readCount, 1);
});

test('a stored sign-in whose data cannot be read offers a new launch', async () => {
  const { credentials, dispatch, phone } = await launchNewAccount();
  await dispatch(signOut({ shouldErase: false }));
  failCalls(phone, matchCalls('secureStore.getItem', '.appLock'));
  const app = await launchStore(phone);

  await app.dispatch(signIn(credentials));

  assert.equal(selectLaunchStatus(app.getState()), 'failed');
});

test('a sign-out completes when the token cannot be removed', async () => {
  const { dispatch, getState, phone } = await launchNewAccount();
  failCalls(phone, matchCalls('secureStore.removeItem'));

  await dispatch(signOut({ shouldErase: false }));

  assert.equal(selectAccountStage(getState()), 'signedOut');
});

describe('an erasure', () => {
  test('resumes after a kill during the sign-out', async () => {
    const { dispatch, phone } = await launchWithEntry();
    const suspension = suspendCall(phone, matchCalls('secureStore.removeItem', '.sessionToken'));
    dispatch(signOut({ shouldErase: true }));
    await suspension;

    const { services } = await launchStore(phone);
    await services.session.completeErasures();

    assert.equal(phone.fileContents.size, 0);
  });

  test("runs when the phone's own settings cannot be read", async () => {
    const { dispatch, phone } = await launchWithEntry();
    failCalls(phone, matchCalls('keyValueStore.getItem', 'device.settings'));

    await dispatch(deleteAccount());

    assert.equal(phone.fileContents.size, 0);
  });

  test('runs once when two callers complete it', async () => {
    const {
      getUser,
      phone,
      services: { session },
    } = await launchWithEntry();
    await session.requestErasure(getUser().userId, { shouldDeleteAccount: false });

    const deletionCount = await countCalls(phone, matchCalls('files.deleteDirectory'), () =>
      Promise.all([session.completeErasures(), session.completeErasures()]),
    );

    assert.equal(deletionCount, 1);
  });

  test('keeps no address after a simultaneous 401', async () => {
    const {
      getUser,
      services: { session },
    } = await launchWithEntry();

    await Promise.all([
      session.requestErasure(getUser().userId, { shouldDeleteAccount: false }),
      session.expireSession(),
    ]);

    assert.deepEqual(session.getState().expiredUsers, []);
  });
});

test('an account that arrives while a sign-in is still loading is refused', async () => {
  const { credentials, dispatch, phone, services } = await launchNewAccount();
  const { account } = services.session.getState();
  await dispatch(signOut({ shouldErase: false }));
  const contentRead = suspendCall(phone, matchCalls('keyValueStore.getItem', 'content.index'));
  dispatch(signIn(credentials));
  await contentRead;

  await assert.rejects(dispatch(applyAccount(account)), { code: 'session_closed' });
});
