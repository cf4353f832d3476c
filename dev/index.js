import { phoneDevice } from '@stillspark/mobile/src/device/index.js';
import { createReminderService } from '@stillspark/mobile/src/device/reminders.js';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApiControls } from './apiControls.js';
import DevApp from './DevApp.js';
import { createDevServices } from './devServices.js';
import { createFakeBillingService } from './standIns/billing.js';
import { createBrowserDevice } from './standIns/browserDevice.js';
import { createAdjustableClock } from './standIns/clock.js';
import { createSwitchableNetwork } from './standIns/network.js';
import { addDenialSwitch, createFakeReminderService } from './standIns/reminders.js';

const isBrowser = Platform.OS === 'web';
const apiUrl = isBrowser
  ? process.env.EXPO_PUBLIC_PREVIEW_API_URL
  : process.env.EXPO_PUBLIC_PHONE_API_URL;

// A multiline field grows with its text, as it does on a phone.
if (isBrowser) {
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
}

const clock = createAdjustableClock(phoneDevice.clock.getTimezone());
phoneDevice.clock.subscribeToTicks(clock.emitTick);

const network = createSwitchableNetwork(phoneDevice.network.fetch);
phoneDevice.network.subscribeToReconnect(network.emitReconnect);

const services = createDevServices({
  apiUrl,
  device: { ...(isBrowser ? createBrowserDevice() : phoneDevice), clock, network },
  billing: createFakeBillingService({ clock, network }),
  reminders: isBrowser ? createFakeReminderService() : addDenialSwitch(createReminderService()),
});

// The browser console and the Chromium tests control the stand-ins through this global.
globalThis.devServices = services;

const apiControls = createApiControls(apiUrl);
// The API keeps the panel's clock offset, so that it survives a reload.
apiControls.fetchClockOffsetMs().then(clock.setOffsetMs, console.warn);

registerRootComponent(() => <DevApp services={services} apiControls={apiControls} />);
