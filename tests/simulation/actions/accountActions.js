import assert from 'node:assert/strict';

import { launchApp } from '@stillspark/mobile/src/store/lifecycleThunks.js';
import { signIn } from '@stillspark/mobile/src/store/session/authThunks.js';
import {
  selectLaunchStatus,
  selectUser,
} from '@stillspark/mobile/src/store/session/sessionSlice.js';
import { signOut } from '@stillspark/mobile/src/store/session/sessionThunks.js';
import { purchasePlan } from '@stillspark/mobile/src/store/subscription/subscriptionThunks.js';

import { sleep } from '../environment/virtualTime.js';
import { changeStorageFaults } from './deviceActions.js';

const MAX_ATTEMPT_COUNT = 50;
const SETTLING_TIME_MS = 3000;

/** Returns 'stopped', 'launchFailed', 'signedOut', 'home', or 'inconsistent' during a sign-out. */
function getAppStage(phone) {
  if (!phone.isRunning()) return 'stopped';
  if (selectLaunchStatus(phone.getState()) !== 'ready') return 'launchFailed';
  const shownUserId = selectUser(phone.getState())?.id ?? null;
  if (shownUserId !== phone.getSession().getCurrentUserId()) return 'inconsistent';
  return shownUserId === null ? 'signedOut' : 'home';
}

const STAGE_HANDLERS = {
  stopped: ({ phone }) => phone.startApp(),

  // Returning to the app retries the launch, and so does the button.
  async launchFailed({ phone }) {
    phone.device.appState.emitChange('active');
    await phone.runThunk(launchApp());
    await sleep(SETTLING_TIME_MS);
  },

  async signedOut({ account, phone }) {
    phone.device.network.setIsOnline(true);
    await phone.runThunk(signIn(account.credentials));
  },

  async inconsistent({ phone }) {
    await sleep(SETTLING_TIME_MS);
    const isConsistent = getAppStage(phone) !== 'inconsistent';
    assert.ok(isConsistent, 'the store and the session service disagree on the signed-in user');
  },
};

/** Launches, retries and signs in until Home is on screen. */
export async function openHome(context) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const stage = getAppStage(context.phone);
    if (stage === 'home') return;
    context.logEvent(stage);
    changeStorageFaults(context);
    await STAGE_HANDLERS[stage](context);
  }
  assert.fail(`Home did not open in ${MAX_ATTEMPT_COUNT} attempts`);
}

export const signOutKeepingData = ({ phone }) => phone.runThunk(signOut({ shouldErase: false }));

/** A sign-out that takes effect must also erase, even when it is interrupted. */
export async function signOutErasingData(context) {
  const { phone } = context;
  const { status } = await phone.runThunk(signOut({ shouldErase: true }));
  if (status !== 'succeeded') {
    phone.faults.clearFaults();
    await phone.startApp();
    await sleep(SETTLING_TIME_MS);
    const { account, expiredUsers } = phone.getSession().getState();
    if (account !== null || expiredUsers.length > 0) return;
  }
  assert.ok(phone.fileContents.size === 0, 'files remain after a sign-out with erasure');
  context.recordModel.trackErasure();
  context.awardModel.trackErasure();
}

/** The next request of each phone gets a 401. */
export const revokeSessions = ({ account, server }) =>
  server.repositories.sessions.deleteByUserId(account.userId);

export const buySubscription = ({ phone, random }) =>
  phone.runThunk(purchasePlan(random.pickItem(['monthly', 'annual'])));

export function lapseSubscription({ phone, random }) {
  phone.billing.setState(random.pickItem(['grace', 'expired']));
}
