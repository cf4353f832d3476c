import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { findButton, pressButton, pressControl } from '../support/actions.js';
import { launchApp, launchSignedInApp } from '../support/app.js';
import { openHelp } from './support.js';

describe('Help resources', () => {
  test.each([
    ['Call 999', 'tel:999'],
    ['Call 0800 1111', 'tel:08001111'],
    [
      'Text SHOUT to 85258',
      Platform.select({ ios: 'sms:85258&body=SHOUT', android: 'sms:85258?body=SHOUT' }),
    ],
    ['Open website, Childline', 'https://www.childline.org.uk/'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    const phone = await openHelp([buttonName]);

    expect(phone.device.links.openedUrls).toEqual([expectedUrl]);
  });

  test('shows the number as text when the device cannot dial', async () => {
    const phone = await openHelp();
    phone.device.links.canOpenUrls = false;

    await pressButton('Call 0800 1111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/from any phone:0800 1111$/);
  });

  test('says to call the local emergency number in an unlisted region', async () => {
    await openHelp([], { getRegionCode: () => 'AR' });

    expect(await screen.findByText(/Call your local emergency number/)).toBeOnTheScreen();
  });

  test('says when opening hours are unknown', async () => {
    await openHelp([], { getRegionCode: () => 'DK' });

    expect(await screen.findByText(/^Opening hours not confirmed/)).toBeOnTheScreen();
  });

  test("starts from the account's country", async () => {
    await launchSignedInApp({ country: 'DE' });

    await pressButton('Get help');

    expect(await screen.findByText('Nummer gegen Kummer')).toBeOnTheScreen();
  });

  test('keeps a chosen country after a restart', async () => {
    const phone = await openHelp(['Country']);
    await pressControl('radio', 'Australia');
    await findButton('Call 000');

    await launchApp(phone);
    await pressButton('I need help right now');

    expect(await screen.findByText('Kids Helpline')).toBeOnTheScreen();
  });
});
