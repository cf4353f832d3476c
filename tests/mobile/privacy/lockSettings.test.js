import { screen, waitFor } from '@testing-library/react-native';

import { findHomeScreen, openTab, pressButton, pressControl } from '../support/actions.js';
import { launchApp } from '../support/app.js';
import {
  createPhoneWithEntry,
  enterPin,
  findLockScreen,
  launchUnlockedApp,
} from '../support/appLock.js';

describe('the offer after the first entry', () => {
  async function enterFirstPin() {
    const { phone } = await createPhoneWithEntry();
    await launchApp(phone);
    await openTab('Journal');
    await pressButton('Add a PIN');
    await enterPin();
    await screen.findByText('Enter it again');
    return phone;
  }

  test('turns the lock on', async () => {
    const phone = await enterFirstPin();

    await enterPin();
    await screen.findByText('Your PIN is set');
    await launchApp(phone);

    expect(await findLockScreen()).toBeOnTheScreen();
  });

  test('refuses a second PIN that differs', async () => {
    await enterFirstPin();

    await enterPin('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent("Those didn't match. Start again.");
  });
});

describe('Settings, after a new check', () => {
  async function openLockSetting(role, name) {
    const { phone } = await launchUnlockedApp();
    await pressButton('Settings');
    await pressControl(role, name);
    await enterPin();
    await waitFor(() => expect(screen.queryByText("Check it's you")).toBeNull());
    return phone;
  }

  test('changes the PIN', async () => {
    const phone = await openLockSetting('button', 'Change PIN');

    await enterPin('314159');
    await screen.findByText('Enter it again');
    await enterPin('314159');
    await screen.findByText('Your PIN is set');
    await launchApp(phone);
    await enterPin('314159');

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('turns on biometrics, which then unlock the app', async () => {
    const phone = await openLockSetting('switch', 'Use face or fingerprint');

    await pressButton('Turn on');
    await screen.findByText('Face or fingerprint is on');
    await launchApp(phone);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('turns the lock off', async () => {
    const phone = await openLockSetting('button', 'Turn off app lock');

    await pressButton('Turn off');
    await screen.findByText('App lock is off');
    await launchApp(phone);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });
});
