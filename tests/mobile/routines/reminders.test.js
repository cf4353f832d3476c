import { cleanupAsync, screen } from '@testing-library/react-native';

import { deleteAccount, findButton, pressButton, pressControl } from '../support/actions.js';
import { expectIdentifiers, launchWithReminders, waitForSync } from './notificationsStandIn.js';
import { chooseTime, FIRST_ID, openRoutines, SECOND_ID, submitRoutine } from './support.js';

const listRoutineTriggers = ({ pendingRequests }) =>
  [...pendingRequests.values()]
    .filter(({ identifier }) => identifier !== 'nightly:daily')
    .map(({ trigger }) => trigger);

describe('scheduling', () => {
  test('six launches then a new time leave one notification a day', async () => {
    const { notifications, relaunchApp } = await launchWithReminders([{ days: [1, 3] }]);
    for (let launchCount = 1; launchCount < 6; launchCount += 1) await relaunchApp();
    await openRoutines();
    await pressButton('Routine 1');
    await chooseTime('07:30');

    await waitForSync(notifications, () => pressButton('Save'));

    expect(listRoutineTriggers(notifications)).toEqual([
      { type: 'weekly', weekday: 2, hour: 7, minute: 30, channelId: 'reminders' },
      { type: 'weekly', weekday: 4, hour: 7, minute: 30, channelId: 'reminders' },
    ]);
  });

  test("a Sunday routine created on Monday has only a trigger for Expo's weekday 1", async () => {
    const { notifications } = await launchWithReminders([]);

    await waitForSync(notifications, () => submitRoutine({ dayNames: ['Sunday'], time: '20:00' }));

    expect(listRoutineTriggers(notifications)).toEqual([
      { type: 'weekly', weekday: 1, hour: 20, minute: 0, channelId: 'reminders' },
    ]);
  });

  test('ten six-day routines with the nightly reminder need 61 notifications', async () => {
    const { notifications } = await launchWithReminders(
      Array(10).fill({ days: [1, 2, 3, 4, 5, 6] }),
    );

    expect(notifications.pendingRequests.size).toBe(61);
  });

  test('a change to seven days replaces the weekly triggers with a daily one', async () => {
    const { notifications } = await launchWithReminders([{ days: [1, 3] }]);
    await openRoutines();
    await pressButton('Routine 1');

    await pressButton('Every day');
    await pressButton('Save');

    await expectIdentifiers(notifications, ['nightly:daily', `${FIRST_ID}:daily`]);
  });

  test("a notification does not contain the routine's name", async () => {
    const { notifications } = await launchWithReminders([{ name: 'Call my counsellor' }]);

    expect(notifications.pendingRequests.get(`${FIRST_ID}:1`).content).toEqual({
      title: 'Stillspark',
      body: "It's time for something you planned.",
      data: { activity: 'custom' },
    });
  });

  test('returning offline restores notifications that the system lost', async () => {
    const { phone, notifications } = await launchWithReminders([{}]);
    notifications.pendingRequests.clear();
    phone.device.network.setIsOnline(false);

    phone.device.appState.emitChange('active');

    await expectIdentifiers(notifications, ['nightly:daily', `${FIRST_ID}:1`]);
  });

  test('returning to the app leaves unchanged notifications alone', async () => {
    const { phone, notifications } = await launchWithReminders([{}]);

    await waitForSync(notifications, () => phone.device.appState.emitChange('active'));

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  test('routines that cannot be decrypted keep their notifications', async () => {
    const { phone, user, notifications, relaunchApp } = await launchWithReminders([{}]);
    phone.secureValues.delete(`user.${user.userId}.recordKeys`);

    await relaunchApp();
    await screen.findByText("Your writing can't be opened on this phone");

    await expectIdentifiers(notifications, ['nightly:daily', `${FIRST_ID}:1`]);
  });
});

describe('with two routines, after turning the first off', () => {
  let notifications;

  beforeEach(async () => {
    ({ notifications } = await launchWithReminders([{ days: [1, 3] }, { days: [5] }]));
    await openRoutines();
    await pressControl('switch', 'Routine 1');
  });

  test("only that routine's notifications are cancelled", async () => {
    await expectIdentifiers(notifications, ['nightly:daily', `${SECOND_ID}:5`]);
  });

  test('deleting the account cancels the rest', async () => {
    await pressButton('Back');

    await deleteAccount();

    await expectIdentifiers(notifications, []);
  });
});

describe('the nightly reminder', () => {
  async function editNightlyTime(time) {
    await pressButton('Settings');
    await pressButton('Reminder time');
    await chooseTime(time);
  }

  test('moves to a new time', async () => {
    const { notifications } = await launchWithReminders([]);
    await editNightlyTime('22:15');

    await waitForSync(notifications, () => pressButton('Save'));

    expect(notifications.pendingRequests.get('nightly:daily').trigger).toEqual({
      type: 'daily',
      hour: 22,
      minute: 15,
      channelId: 'reminders',
    });
  });

  test('says that a new time cannot be saved offline', async () => {
    const { phone } = await launchWithReminders([]);
    await editNightlyTime('22:15');
    phone.device.network.setIsOnline(false);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  });

  test('can be turned off on its own', async () => {
    const { notifications } = await launchWithReminders([{}]);
    await pressButton('Settings');

    await pressControl('switch', 'Nightly reminder');

    await expectIdentifiers(notifications, [`${FIRST_ID}:1`]);
  });
});

describe('a tap on a reminder', () => {
  test('opens the linked activity in the running app', async () => {
    const { notifications } = await launchWithReminders([{ activity: 'breathing' }]);

    notifications.tapNotification(`${FIRST_ID}:1`);

    expect(await screen.findByText('Breathe in')).toBeOnTheScreen();
  });

  test('opens the linked activity from a cold start', async () => {
    const { notifications, relaunchApp } = await launchWithReminders([]);
    await cleanupAsync();

    notifications.tapNotification('nightly:daily');
    await relaunchApp();

    expect(await screen.findByText('How was today?')).toBeOnTheScreen();
  });

  test('is not repeated by the next launch', async () => {
    const { notifications, relaunchApp } = await launchWithReminders([]);
    notifications.tapNotification('nightly:daily');
    await screen.findByText('How was today?');

    await relaunchApp();

    expect(await findButton('Quick help')).toBeOnTheScreen();
  });
});
