import { screen } from '@testing-library/react-native';

import { storeEntries } from '../../support/testAccount.js';
import { findHomeScreen, pressButton } from './actions.js';
import { createSignedInPhone, launchApp } from './app.js';

export const PIN = '271828';

export async function enterPin(pin = PIN) {
  for (const digit of pin) await pressButton(digit);
}

export const ENTRY_TEXT = 'Only for me';

export const findLockScreen = () => screen.findByText('Enter your PIN');

export async function createPhoneWithEntry() {
  const account = await createSignedInPhone();
  await storeEntries(account.user, [{ date: '2027-03-01', freeText: ENTRY_TEXT }]);
  return account;
}

export async function launchLockedApp({
  isBiometricsEnabled = false,
  isMatch = true,
  deviceOverrides,
} = {}) {
  const account = await createPhoneWithEntry();
  await account.user.appLock.setPin(PIN);
  await account.user.appLock.setIsBiometricsEnabled(isBiometricsEnabled);
  account.phone.device.biometrics.isMatch = isMatch;
  Object.assign(account.phone.device, deviceOverrides);
  await launchApp(account.phone);
  return account;
}

export async function launchUnlockedApp(options) {
  const account = await launchLockedApp(options);
  await enterPin();
  await findHomeScreen();
  return account;
}
