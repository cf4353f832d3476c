import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { findControl, pressButton } from '../support/actions.js';
import { dialogs } from './native/dialogs.js';
import { activity, emitAppState } from './native/system.js';
import { createAccount, launchApp } from './support.js';

beforeEach(async () => {
  const { user } = await createAccount();
  await user.appLock.setPin('271828');
  await user.appLock.setIsBiometricsEnabled(true);
});

test('a biometric match unlocks the app', async () => {
  await launchApp();

  expect(await findControl('button', 'Write')).toBeOnTheScreen();
});

test('a cancelled biometric prompt leaves the app locked', async () => {
  dialogs.isBiometricMatch = false;

  await launchApp();

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('leaving the foreground hides the unlocked app', async () => {
  await launchApp();
  await findControl('button', 'Write');

  emitAppState(Platform.OS === 'ios' ? 'inactive' : 'background');

  await waitFor(() => expect(screen.queryAllByRole('button')).toHaveLength(0));
});

test("Help's country sheet opens while the app is locked", async () => {
  dialogs.isBiometricMatch = false;
  await launchApp();
  await pressButton('Get help');

  await pressButton('United Kingdom');

  expect(await findControl('radio', 'Germany')).toBeOnTheScreen();
});

test('a recreated window has the secure flag only on Android', async () => {
  await launchApp();

  await launchApp();

  expect(activity.isSecure).toBe(Platform.OS === 'android');
});
