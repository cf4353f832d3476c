// Runs mobile/index.js with its real adapters and the libraries' real JavaScript. Only the native
// modules are stand-ins, so they are registered before anything imports the app.
import './native/dialogs.js';
import './native/notifications.js';
import './native/storage.js';

import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';

import { forkApiServer } from '../../support/forkApiServer.js';
import { createTestAccount } from '../../support/testAccount.js';
import { dropPendingRequests } from './native/network.js';
import { resetActivity } from './native/system.js';

const ENTRY_POINT_IMPORTS = [
  'expo',
  '@stillspark/mobile/App.js',
  '@stillspark/mobile/src/device/index.js',
  '@stillspark/mobile/src/device/reminders.js',
  '@stillspark/mobile/src/services/billingService.js',
  '@stillspark/mobile/src/services/index.js',
];

// The test renders the root component in place of the native host, which is not Expo Go.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

// Each launch evaluates index.js again. Its imports stay the real modules, loaded once.
for (const moduleName of ENTRY_POINT_IMPORTS) {
  const loadedModule = require(moduleName);
  jest.doMock(moduleName, () => loadedModule);
}

let server;

export const getApiUrl = () => server.url;

export async function killApp() {
  dropPendingRequests();
  await cleanupAsync();
}

beforeAll(async () => {
  server = await forkApiServer();
  process.env.EXPO_PUBLIC_API_URL = server.url;
});
afterEach(killApp);
afterAll(() => server.stopServer());

/** Starts the app from cold, through the link `initialUrl` if given, and waits for its first screen. */
export async function launchApp({ initialUrl = null } = {}) {
  await killApp();
  resetActivity();
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  jest.isolateModules(() => require('@stillspark/mobile/index.js'));
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await screen.findAllByRole('button');
}

/** Signs the phone in to a new account without launching the app. Returns `{ user, email }`. */
export function createAccount() {
  const { phoneDevice: device } = require('@stillspark/mobile/src/device/index.js');
  const { createServices } = require('@stillspark/mobile/src/services/index.js');
  const startProcess = () => createServices({ apiUrl: server.url, device });
  return createTestAccount({ device, startProcess }, { country: 'GB' });
}
