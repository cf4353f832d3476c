import TimePicker from '@stillspark/dev/standIns/TimePicker.js';
import App from '@stillspark/mobile/App.js';
import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { forkApiServer } from '../../support/forkApiServer.js';
import { createTestAccount } from '../../support/testAccount.js';
import { createTestPhone } from '../../support/testPhone.js';

// A Monday evening in Berlin.
const DEFAULT_TIME = '2027-03-01T19:00:00+01:00';
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

let server;
const phones = [];

// A test file that imports this module gets an API server of its own.
beforeAll(async () => {
  server = await forkApiServer();
});
afterEach(() => phones.splice(0).forEach((phone) => phone.killProcess()));
afterAll(() => server.stopServer());

/** Returns a phone with nothing stored. The server's clock is also set to `time`. */
export async function createPhone({ time = DEFAULT_TIME, apiUrl = server.url } = {}) {
  const phone = createTestPhone(apiUrl);
  phone.device.TimePicker = TimePicker;
  phones.push(phone);
  await phone.setTime(time);
  return phone;
}

/** Returns `{ phone, user, email, password }` for a new account whose trial starts at `time`. */
export async function createSignedInPhone(options) {
  const phone = await createPhone(options);
  return { phone, ...(await createTestAccount(phone, options)) };
}

/** Returns an account from 1 January, whose trial has ended by the current date, 1 March 2027. */
export async function createExpiredPhone(options) {
  const account = await createSignedInPhone({ ...options, time: '2027-01-01T19:00:00+01:00' });
  await account.user.settings.updateSettings({ hasSeenTrialEndPaywall: true });
  await account.phone.setTime(DEFAULT_TIME);
  return account;
}

/** Kills the app if it is running, launches it, and waits for its first screen. Returns its services. */
export async function launchApp(phone, serviceOverrides) {
  const services = phone.startProcess(serviceOverrides);
  await cleanupAsync();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('button');
  return services;
}

/** Launches the app on Home, for a new account. */
export async function launchSignedInApp(options) {
  const account = await createSignedInPhone(options);
  const services = await launchApp(account.phone);
  return { ...account, user: services.session.getUserServices(account.user.userId) };
}
