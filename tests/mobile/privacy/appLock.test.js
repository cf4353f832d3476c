import { MINUTE_MS } from '@stillspark/core';
import { subscribeToBackButton } from '@stillspark/mobile/src/device/backButton.js';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { advancePhoneClock, leaveApp } from '../../support/phoneTime.js';
import { fillField, findButton, openTab, pressButton } from '../support/actions.js';
import { launchApp } from '../support/app.js';
import {
  enterPin,
  ENTRY_TEXT,
  findLockScreen,
  launchLockedApp,
  launchUnlockedApp,
} from '../support/appLock.js';

describe('with the lock on and an entry open', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await launchUnlockedApp());
    await openTab('Journal');
    await pressButton(new RegExp(ENTRY_TEXT));
    await findButton('Edit');
  });

  function returnThroughReminder() {
    act(() => phone.device.appState.emitChange('background'));
    act(() => advancePhoneClock(phone, 2 * MINUTE_MS));
    act(() => phone.reminders.emitTap('journal'));
    act(() => phone.device.appState.emitChange('active'));
  }

  test('the app switcher covers the entry', () => {
    act(() => phone.device.appState.emitChange('inactive'));

    expect(screen.queryByText(ENTRY_TEXT)).toBeNull();
  });

  test('the lock appears in place of the entry two minutes later', async () => {
    returnThroughReminder();

    expect(screen.queryByText(ENTRY_TEXT)).toBeNull();
    expect(await findLockScreen()).toBeOnTheScreen();
  });

  test('help opens without unlocking', async () => {
    returnThroughReminder();

    await pressButton('Get help');

    expect(await findButton(/112/)).toBeOnTheScreen();
  });

  test("the reminder's activity opens after unlocking", async () => {
    returnThroughReminder();

    await enterPin();

    expect(await screen.findByLabelText('Anything else?')).toBeOnTheScreen();
  });
});

test('typed text is still in the editor after unlocking', async () => {
  const { phone } = await launchUnlockedApp();
  await pressButton('Write');
  await fillField('Anything else?', 'Half a thought');

  act(() => leaveApp(phone, 2 * MINUTE_MS));
  await enterPin();

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('locking dismisses the keyboard', async () => {
  const { phone } = await launchUnlockedApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  act(() => leaveApp(phone, 2 * MINUTE_MS));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a lock sets the secure flag of the window', async () => {
  const { phone } = await launchUnlockedApp();

  expect(phone.device.appWindow.isSecure).toBe(true);
});

describe("Android's back button under the lock", () => {
  let listeners;

  // Android calls the newest listener first, and stops at the first that returns true.
  const pressBackButton = () => act(() => listeners.some((listener) => listener()));

  beforeEach(async () => {
    listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
      listeners = [listener, ...listeners];
      return { remove: () => (listeners = listeners.filter((item) => item !== listener)) };
    });
    const { phone } = await launchUnlockedApp({ deviceOverrides: { subscribeToBackButton } });
    await pressButton('Write');
    act(() => leaveApp(phone, 2 * MINUTE_MS));
    await findLockScreen();
  });

  afterEach(() => BackHandler.addEventListener.mockRestore());

  test('leaves the hidden screen open', async () => {
    pressBackButton();
    await enterPin();

    expect(await screen.findByLabelText('Anything else?')).toBeOnTheScreen();
  });

  test('returns from help to the lock screen', async () => {
    await pressButton('Get help');

    pressBackButton();

    expect(await findLockScreen()).toBeOnTheScreen();
  });
});

test('a wrong PIN is refused', async () => {
  await launchLockedApp();

  await enterPin('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent("That's not your PIN. Try again.");
});

test('the fifth wrong PIN names the delay', async () => {
  await launchLockedApp();

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await enterPin('000000');
    await screen.findByRole('alert');
  }

  expect(await screen.findByText('Too many tries. Try again in a minute.')).toBeOnTheScreen();
});

test('a biometric mismatch leaves the app locked', async () => {
  await launchLockedApp({ isBiometricsEnabled: true, isMatch: false });

  await pressButton('Use face or fingerprint');
  await enterPin('000000');

  expect(await findLockScreen()).toBeOnTheScreen();
});

describe('a forgotten PIN', () => {
  async function requestReset() {
    const account = await launchLockedApp();
    await pressButton('Forgot your PIN?');
    await fillField('Password', account.password);
    await pressButton('Confirm');
    await screen.findByText(/ready in 24 hours/);
    return account;
  }

  test('shows the remaining hours on the lock screen after a restart', async () => {
    const { phone } = await requestReset();

    await phone.setTime('2027-03-02T09:30:00+01:00');
    await launchApp(phone);

    expect(await screen.findByText(/ready in 10 hours/)).toBeOnTheScreen();
  });

  test('can be replaced after 24 hours', async () => {
    const { phone } = await requestReset();

    await phone.setTime('2027-03-02T19:05:00+01:00');
    await pressButton('Reset my PIN');

    expect(await screen.findByText('Choose a PIN')).toBeOnTheScreen();
  });
});
