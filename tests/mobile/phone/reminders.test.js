import { MINUTE_MS } from '@stillspark/core';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findControl, pressButton, pressControl } from '../support/actions.js';
import { confirmTimeDialog, turnTimePicker } from './native/dialogs.js';
import { grantPermission, scheduledRequests, tapNotification } from './native/notifications.js';
import { createAccount, killApp, launchApp } from './support.js';

beforeEach(async () => {
  grantPermission();
  await createAccount();
  await launchApp();
  await waitFor(() => expect(scheduledRequests.size).toBe(1));
});

describe('a tap on the nightly reminder', () => {
  test('opens a new entry in the running app', async () => {
    tapNotification('nightly:daily');

    expect(await screen.findByLabelText('Anything else?')).toBeOnTheScreen();
  });

  test('opens a new entry from a cold start', async () => {
    await killApp();
    tapNotification('nightly:daily');

    await launchApp();

    expect(await screen.findByLabelText('Anything else?')).toBeOnTheScreen();
  });
});

describe('a new routine, which starts at 19:00', () => {
  beforeEach(async () => {
    await pressButton('Routines');
    await pressButton('New routine');
    await pressButton('19:00');
  });

  test('is scheduled at the picked time', async () => {
    await turnTimePicker(90 * MINUTE_MS);
    confirmTimeDialog();
    await fillField('Name', 'Unwind');
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save');

    await waitFor(() =>
      expect([...scheduledRequests.values()].at(-1).trigger).toMatchObject({
        type: 'weekly',
        weekday: 1,
        hour: 20,
        minute: 30,
      }),
    );
  });

  test('keeps the time in the open picker when the form renders again', async () => {
    await turnTimePicker(90 * MINUTE_MS);

    await fillField('Name', 'Unwind');
    confirmTimeDialog();

    expect(await findControl('button', '20:30')).toBeOnTheScreen();
  });
});
