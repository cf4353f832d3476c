import { screen } from '@testing-library/react-native';

import { fillField, findControl, pressButton } from '../support/actions.js';
import { activity, pressBackButton } from './native/system.js';
import { createAccount, launchApp } from './support.js';

test('Back closes the top screen', async () => {
  await createAccount();
  await launchApp();
  await pressButton('Settings');
  await findControl('button', 'Sign out');

  pressBackButton();

  expect(await findControl('button', 'Write')).toBeOnTheScreen();
});

test('Back opens the previous page of the age gate', async () => {
  await launchApp();
  await pressButton('Get started');
  await fillField('Birth year', '2008');
  await pressButton('Continue');
  await screen.findByText('Where do you live?');

  pressBackButton();

  expect(await screen.findByDisplayValue('2008')).toBeOnTheScreen();
});

test('Back on the lock screen leaves the app', async () => {
  const { user } = await createAccount();
  await user.appLock.setPin('271828');
  await launchApp();

  pressBackButton();

  expect(activity.isInBackground).toBe(true);
});
