import { screen } from '@testing-library/react-native';

import { findControl, pressButton } from './support/actions.js';
import { launchSignedInApp } from './support/app.js';

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone } = await launchSignedInApp({ country: 'GB' });
  phone.device.haptics.playImpact = () => {
    throw new Error('playImpact failed');
  };
  await pressButton('Quick help');
  await pressButton('Just breathe');
  await screen.findByText('Something went wrong');
});

test('Help stays available after a render error', async () => {
  await pressButton('Get help');

  expect(await findControl('button', 'Call 999')).toBeOnTheScreen();
});

test('Try again returns to Home after a render error', async () => {
  await pressButton('Try again');

  expect(await findControl('button', 'Write')).toBeOnTheScreen();
});
