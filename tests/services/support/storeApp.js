import { after, before } from 'node:test';

import { createAppStore } from '@stillspark/mobile/src/store/index.js';
import { launchApp, subscribeToDevice } from '@stillspark/mobile/src/store/lifecycleThunks.js';
import { startSession } from '@stillspark/mobile/src/store/session/sessionThunks.js';
import { synchronizeUser } from '@stillspark/mobile/src/store/syncThunks.js';

import { forkApiServer } from '../../support/forkApiServer.js';
import { createTestAccount } from '../../support/testAccount.js';
import { createTestPhone } from '../../support/testPhone.js';

const START_TIME = '2027-03-01T19:00:00+01:00';

let server;

// A test file that imports this module gets an API server of its own.
before(async () => {
  server = await forkApiServer();
});
after(() => server.stopServer());

async function createPhone() {
  const phone = createTestPhone(server.url);
  await phone.setTime(START_TIME);
  return phone;
}

/** Starts the store and the services on `phone`, without screens, and waits for the first sync. */
export async function launchStore(phone) {
  const services = phone.startProcess();
  const { session } = services;
  const { dispatch, getState } = createAppStore(services);
  dispatch(subscribeToDevice());
  await dispatch(launchApp());
  await dispatch(synchronizeUser());
  const getUser = () => session.getUserServices(session.getCurrentUserId());
  return { phone, services, dispatch, getState, getUser };
}

export async function launchNewAccount() {
  const phone = await createPhone();
  const { email, password } = await createTestAccount(phone);
  return { ...(await launchStore(phone)), credentials: { email, password } };
}

/** Signs in on an empty phone. */
export async function launchSecondPhone({ credentials }) {
  const app = await launchStore(await createPhone());
  await app.dispatch(startSession(await app.services.auth.signIn(credentials)));
  await app.dispatch(synchronizeUser());
  return app;
}
