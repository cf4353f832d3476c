import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@stillspark/core';
import {
  selectIsAppCovered,
  selectIsLocked,
} from '@stillspark/mobile/src/store/appLock/appLockSlice.js';
import {
  completePinReset,
  requestPinReset,
  runSystemDialog,
  setPin,
  verifyPin,
} from '@stillspark/mobile/src/store/appLock/appLockThunks.js';
import { createExport, shareDocument } from '@stillspark/mobile/src/store/dataTransferThunks.js';
import { signOut, startSession } from '@stillspark/mobile/src/store/session/sessionThunks.js';

import { advancePhoneClock, leaveApp } from '../support/phoneTime.js';
import { launchNewAccount, launchStore } from './support/storeApp.js';
import { TRANSFER_OPTIONS } from './support/transfers.js';

const PIN = '271828';

async function launchWithPin() {
  const app = await launchNewAccount();
  await app.dispatch(setPin(PIN));
  return app;
}

async function failAttempts(app, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await assert.rejects(app.dispatch(verifyPin('000000')), { code: 'pin_incorrect' });
  }
}

describe('grace period', () => {
  const cases = [
    ['stays open after 20 seconds in the background', 20000, false],
    ['locks after 40 seconds in the background', 40000, true],
    ['locks when the clock was set back meanwhile', -HOUR_MS, true],
  ];
  for (const [description, durationMs, expectedIsLocked] of cases) {
    test(`the app ${description}`, async () => {
      const app = await launchWithPin();

      leaveApp(app.phone, durationMs);

      assert.equal(selectIsLocked(app.getState()), expectedIsLocked);
    });
  }

  for (const [minuteCount, expectedIsLocked] of [
    [2, false],
    [4, true],
  ]) {
    test(`isLocked is ${expectedIsLocked} after ${minuteCount} minutes in a system dialog`, async () => {
      const app = await launchWithPin();

      await app.dispatch(runSystemDialog(() => leaveApp(app.phone, minuteCount * MINUTE_MS)));

      assert.equal(selectIsLocked(app.getState()), expectedIsLocked);
    });
  }

  test("iOS's biometric prompt does not cover the app", async () => {
    const app = await launchWithPin();

    await app.dispatch(runSystemDialog(() => app.phone.device.appState.emitChange('inactive')));

    assert.equal(selectIsAppCovered(app.getState()), false);
  });

  test('an export that finishes under the lock opens no share sheet', async () => {
    const app = await launchWithPin();
    const { document } = await app.dispatch(createExport(TRANSFER_OPTIONS));
    leaveApp(app.phone, HOUR_MS);

    await app.dispatch(shareDocument(document));

    assert.deepEqual(app.phone.device.documents.sharedDocuments, []);
  });
});

describe('PIN', () => {
  test('the delay after five wrong attempts survives a restart', async () => {
    const app = await launchWithPin();
    await failAttempts(app, 5);

    const restartedApp = await launchStore(app.phone);

    await assert.rejects(restartedApp.dispatch(verifyPin(PIN)), { code: 'pin_delayed' });
  });

  test('the correct PIN is accepted after the delay', async () => {
    const app = await launchWithPin();
    await failAttempts(app, 5);

    advancePhoneClock(app.phone, MINUTE_MS);

    await assert.doesNotReject(app.dispatch(verifyPin(PIN)));
  });

  test('the correct PIN restarts the count of wrong attempts', async () => {
    const app = await launchWithPin();
    await failAttempts(app, 4);
    await app.dispatch(verifyPin(PIN));

    await failAttempts(app, 4);

    await assert.doesNotReject(app.dispatch(verifyPin(PIN)));
  });

  test('the lock survives a sign-out', async () => {
    const app = await launchWithPin();

    await app.dispatch(signOut({ shouldErase: false }));
    await app.dispatch(startSession(await app.services.auth.signIn(app.credentials)));

    assert.equal(selectIsLocked(app.getState()), true);
  });

  test('a launch that cannot read the verifier does not open the account', async () => {
    const { phone } = await launchWithPin();
    phone.interceptCalls(({ callArguments: [key] }, runOriginal) =>
      key?.endsWith('.appLock') ? Promise.reject(new Error('keychain locked')) : runOriginal(),
    );

    const { getState } = await launchStore(phone);

    assert.equal(getState().session.launchStatus, 'failed');
  });
});

describe('reset', () => {
  async function launchWithPendingReset() {
    const app = await launchStore((await launchWithPin()).phone);
    await app.dispatch(requestPinReset());
    return app;
  }

  test("removes the lock after 24 hours on the server's clock", async () => {
    const app = await launchWithPendingReset();
    await app.phone.setTime('2027-03-02T19:01:00+01:00');

    await app.dispatch(completePinReset());

    assert.equal(selectIsLocked(app.getState()), false);
  });

  test("is refused when only the phone's clock has moved forward", async () => {
    const app = await launchWithPendingReset();

    advancePhoneClock(app.phone, 25 * HOUR_MS);

    await assert.rejects(app.dispatch(completePinReset()), { code: 'pin_reset_too_early' });
  });

  test("is refused when the phone's clock was behind at the request", async () => {
    const app = await launchWithPin();
    advancePhoneClock(app.phone, -25 * HOUR_MS);
    await app.dispatch(requestPinReset());

    advancePhoneClock(app.phone, 25 * HOUR_MS);

    await assert.rejects(app.dispatch(completePinReset()), { code: 'pin_reset_too_early' });
  });

  test('is cancelled by the correct PIN', async () => {
    const app = await launchWithPendingReset();

    await app.dispatch(verifyPin(PIN));
    await app.phone.setTime('2027-03-03T19:00:00+01:00');

    await assert.rejects(app.dispatch(completePinReset()), { code: 'pin_reset_too_early' });
  });
});
