import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillspark/core';
import { deliverMessages } from '@stillspark/mobile/src/store/coach/coachThunks.js';
import { signUp } from '@stillspark/mobile/src/store/session/authThunks.js';
import { completeOnboarding } from '@stillspark/mobile/src/store/session/profileThunks.js';

import { openHome } from './actions/accountActions.js';
import { changeStorageFaults } from './actions/deviceActions.js';
import { WEIGHTED_ACTIONS } from './actions/index.js';
import { createSimulatedPhone } from './environment/phone.js';
import { createRandom } from './environment/random.js';
import { runInVirtualTime, sleep } from './environment/virtualTime.js';
import { runFinalChecks } from './finalChecks.js';
import { createAwardModel } from './model/awardModel.js';
import { createMarkerRegistry } from './model/markers.js';
import { createRecordModel } from './model/recordModel.js';
import { createRecordReader } from './model/storedRecords.js';

// The 90 days include the changes of daylight saving time in Berlin, Los Angeles and Auckland.
const START_TIMESTAMP = Date.parse('2027-03-01T00:00:00Z');
const DAY_COUNT = 90;
const SYNC_DURATION_MS = 10 * MINUTE_MS;
const DAILY_USE_PROBABILITIES = { A: 0.85, B: 0.25 };

/** Returns what actions and checks receive for each phone. */
function createContexts({ server, seed, events }) {
  const random = createRandom(seed);
  const markers = createMarkerRegistry();
  const credentials = { email: 'simulation@example.com', password: 'correct horse battery' };
  const account = { credentials, userId: null, routineCount: 0, sharedFiles: [] };

  return Object.keys(DAILY_USE_PROBABILITIES).map((phoneName) => {
    const logEvent = (type, detail = '') =>
      events.push({ timestamp: Date.now(), phoneName, type, detail });
    const phone = createSimulatedPhone({ server, random, logEvent });
    const { clock } = phone.device;
    const reader = createRecordReader(phone, account);
    return {
      server,
      random,
      markers,
      account,
      phoneName,
      phone,
      reader,
      recordModel: createRecordModel({ reader, clock }),
      awardModel: createAwardModel(clock),
      logEvent,
      areFaultsEnabled: false,
    };
  });
}

async function registerAccount({ account, phone }) {
  const profile = { country: 'DE', birthYear: 2010, guardianEmail: null };
  await phone.startApp();
  await phone.runThunk(
    signUp({ ...account.credentials, ...profile, hasAcceptedPrivacyNotice: true }),
  );
  account.userId = phone.getSession().getCurrentUserId();
  await phone.runThunk(completeOnboarding({ focusAreas: ['stress'], reminderTime: '21:00' }));
}

function setFaultsEnabled(context, areFaultsEnabled) {
  context.areFaultsEnabled = areFaultsEnabled;
  context.phone.transport.isReliable = !areFaultsEnabled;
  context.phone.faults.clearFaults();
}

/** Actions follow each other closely, so they overlap with the background work of earlier ones. */
async function runVisit(context) {
  const { phone, random } = context;
  const { appState, clock, network } = phone.device;
  if (!random.getBoolean(DAILY_USE_PROBABILITIES[context.phoneName])) return;
  if (random.getBoolean(0.4) && !network.getIsOnline()) network.setIsOnline(true);
  if (random.getBoolean(0.5)) clock.setOffsetMs(0);
  appState.emitChange('active');

  for (let actionCount = random.getInteger(1, 3); actionCount > 0; actionCount -= 1) {
    await sleep(random.getInteger(0, random.pickItem([50, 500, 30_000])));
    await openHome(context);
    if (!phone.isRunning()) continue;
    clock.emitTick();
    changeStorageFaults(context);
    const runAction = random.pickWeightedItem(WEIGHTED_ACTIONS);
    context.logEvent(runAction.name);
    await runAction(context);
  }
  appState.emitChange('background');
}

/** Ends every fault, lets the phone synchronise, and taps Retry in each conversation. */
async function settlePhone(context) {
  const { phone, recordModel } = context;
  setFaultsEnabled(context, false);
  phone.device.clock.setOffsetMs(0);
  phone.billing.setState('active');
  phone.device.network.setIsOnline(true);
  await sleep(SYNC_DURATION_MS);
  await openHome(context);
  await sleep(SYNC_DURATION_MS);
  // A launch with a revoked session reaches Home before its 401.
  await openHome(context);
  await sleep(SYNC_DURATION_MS);
  const conversationIds = recordModel.listKeys('messages').map((key) => key.conversationId);
  for (const id of new Set(conversationIds)) await phone.runThunk(deliverMessages(id));
}

async function simulateDays(contexts) {
  const [{ random }] = contexts;
  await registerAccount(contexts[0]);
  for (const context of contexts) setFaultsEnabled(context, true);
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    await sleep(random.getInteger(0, 23 * HOUR_MS));
    await Promise.all(contexts.map(runVisit));
    await sleep(START_TIMESTAMP + (dayIndex + 1) * DAY_MS - Date.now());
  }

  // The second round, with a new coach allowance, brings each phone what the other has uploaded.
  for (const context of contexts) await settlePhone(context);
  await sleep(DAY_MS);
  for (const context of contexts) await settlePhone(context);
  await runFinalChecks(contexts);
}

/** Runs one seed. Resolves to `{ events, error }`, where `error` is null when every check holds. */
export async function runSimulation(server, seed) {
  const events = [];
  const contexts = createContexts({ server, seed, events });
  let failure = null;
  const recordFailure = (error) => (failure ??= { error, events: [...events] });

  process.on('unhandledRejection', recordFailure);
  await runInVirtualTime(START_TIMESTAMP, () => simulateDays(contexts).catch(recordFailure)).catch(
    recordFailure,
  );
  process.off('unhandledRejection', recordFailure);
  await server.repositories.users.deleteById(contexts[0].account.userId);
  return failure ?? { events, error: null };
}
