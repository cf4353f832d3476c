import { screen, waitFor } from '@testing-library/react-native';

import { writeEntry } from './support/actions.js';
import { launchApp, launchSignedInApp } from './support/app.js';

async function expectServerKeys(user, expectedKeys) {
  await waitFor(async () => {
    const { events } = await user.client.sendRequest('GET', '/spark-events');
    expect(events.map((event) => event.dedupeKey)).toEqual(expectedKeys);
  });
}

const waitForEmptyQueue = (user) =>
  waitFor(async () => expect((await user.sparks.loadSparks()).pendingEvents).toEqual([]));

test('sparks earned offline survive a relaunch', async () => {
  const { phone } = await launchSignedInApp();
  phone.device.network.setIsOnline(false);
  await writeEntry('No signal here');

  await launchApp(phone);

  expect(screen.getByText('5 sparks')).toBeOnTheScreen();
});

test('sparks earned offline reach the server on reconnect', async () => {
  const { phone, user } = await launchSignedInApp();
  phone.device.network.setIsOnline(false);
  await writeEntry('No signal here');

  phone.device.network.setIsOnline(true);

  await expectServerKeys(user, ['journal:2027-03-01']);
});

test('an event whose response was lost counts once', async () => {
  const { phone, user } = await launchSignedInApp();
  phone.interceptCalls(async ({ name, callArguments }, runOriginal) => {
    const result = await runOriginal();
    if (name === 'network.fetch' && callArguments[1].method === 'POST')
      throw new TypeError('Network request failed');
    return result;
  });
  await writeEntry('A tunnel');
  await expectServerKeys(user, ['journal:2027-03-01']);

  phone.interceptCalls(null);
  phone.device.network.setIsOnline(true);
  await waitForEmptyQueue(user);

  expect(screen.getByText('5 sparks')).toBeOnTheScreen();
});

test('sparks from another phone appear on foreground', async () => {
  const { phone, user } = await launchSignedInApp();
  await writeEntry('From this phone');
  await waitForEmptyQueue(user);
  const events = [{ dedupeKey: 'journal:2027-02-28', localDate: '2027-02-28' }];
  await user.client.sendRequest('POST', '/spark-events', { events });

  phone.device.appState.emitChange('active');

  expect(await screen.findByText('10 sparks')).toBeOnTheScreen();
});
