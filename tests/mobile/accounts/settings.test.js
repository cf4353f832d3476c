import { screen, waitFor } from '@testing-library/react-native';

import { findButton, findControl, pressButton, pressControl } from '../support/actions.js';
import { launchApp, launchSignedInApp } from '../support/app.js';
import { findStoredItems } from './support.js';

describe('Settings', () => {
  test('keeps the appearance after a restart', async () => {
    const { phone } = await launchSignedInApp();
    await pressButton('Settings');
    await pressControl('radio', 'Dark');
    await waitFor(() => expect(findStoredItems(phone, ['"appearance":"dark"'])).toHaveLength(1));
    await launchApp(phone);
    await pressButton('Settings');

    expect(await findControl('radio', 'Dark')).toBeChecked();
  });

  test('shows changed focus areas', async () => {
    await launchSignedInApp();
    await pressButton('Settings');
    await pressButton('Focus areas');
    await pressControl('checkbox', 'Confidence');
    await pressButton('Save');

    expect(await findButton('Focus areas, Stress, Confidence')).toBeOnTheScreen();
  });

  test('opens the privacy notice offline', async () => {
    const { phone } = await launchSignedInApp();
    phone.device.network.setIsOnline(false);
    await pressButton('Settings');
    await pressButton('Privacy notice');

    expect(await screen.findByText('What stays on your phone')).toBeOnTheScreen();
  });
});
