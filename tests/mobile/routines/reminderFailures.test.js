import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { findControl, pressButton, signOut } from '../support/actions.js';
import {
  AndroidImportance,
  createNotifications,
  expectIdentifiers,
  launchWithAdapter,
  launchWithReminders,
  PERMISSIONS,
  readPermission,
} from './notificationsStandIn.js';
import { FIRST_ID, submitRoutine } from './support.js';

describe('acceptance check 11: denied notifications', () => {
  let phone;

  beforeEach(async () => {
    const options = { permission: PERMISSIONS.undetermined, dialogResult: PERMISSIONS.denied };
    ({ phone } = await launchWithReminders([], options));
    await submitRoutine({ name: 'Stretch' });
    await screen.findByText('All routines');
  });

  test('saves the routine', async () => {
    expect(await findControl('switch', 'Stretch')).toBeChecked();
  });

  test('shows "Reminders are off" in Settings', async () => {
    await pressButton('Back');
    await pressButton('Settings');

    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  });

  test('leads to the system settings', async () => {
    await pressButton('Reminders are off');

    expect(phone.device.links.openedUrls).toEqual(['app-settings:']);
  });
});

describe('permission', () => {
  test('is not requested by a launch', async () => {
    const { notifications } = await launchWithReminders([{}], {
      permission: PERMISSIONS.undetermined,
    });

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('can be requested from Settings', async () => {
    const options = { permission: PERMISSIONS.undetermined, dialogResult: PERMISSIONS.granted };
    const { notifications } = await launchWithReminders([], options);
    await pressButton('Settings');

    await pressButton('Reminders are off');

    await expectIdentifiers(notifications, ['nightly:daily']);
  });

  test('granted in the system settings takes effect on return', async () => {
    const { phone, notifications } = await launchWithReminders([{}], {
      permission: PERMISSIONS.denied,
    });

    notifications.permission = PERMISSIONS.granted;
    phone.device.appState.emitChange('active');

    await expectIdentifiers(notifications, ['nightly:daily', `${FIRST_ID}:1`]);
  });
});

describe('on Android', () => {
  let replacedPlatform;

  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  test('reading the permission creates the channel', async () => {
    const notifications = createNotifications({ permission: PERMISSIONS.undetermined });

    await readPermission(notifications);

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: AndroidImportance.DEFAULT,
    });
  });

  test('a disabled channel counts as denied', async () => {
    const notifications = createNotifications({});
    notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: AndroidImportance.NONE,
    });

    expect(await readPermission(notifications)).toBe('denied');
  });

  test('disabled notifications count as denied despite the runtime permission', async () => {
    const notifications = createNotifications({ permission: PERMISSIONS.disabledOnAndroid });

    expect(await readPermission(notifications)).toBe('denied');
  });
});

test('a failed sync can be retried from Settings', async () => {
  const { notifications, relaunchApp } = await launchWithReminders([{}]);
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
  await relaunchApp();
  await pressButton('Settings');

  await pressButton("Reminders couldn't be set");

  await expectIdentifiers(notifications, ['nightly:daily', `${FIRST_ID}:1`]);
});

describe('the end of a session', () => {
  test('cancels every reminder after a 401', async () => {
    const { phone, user, notifications } = await launchWithReminders([{}]);
    phone.secureValues.set(`user.${user.userId}.sessionToken`, '"revoked"');

    await launchWithAdapter(phone, notifications);

    await expectIdentifiers(notifications, []);
  });

  test('cancels a notification that was being scheduled during the sign-out', async () => {
    const { notifications, relaunchApp } = await launchWithReminders([{}]);
    let finishScheduling;
    notifications.scheduleNotificationAsync.mockImplementationOnce(async (request) => {
      await new Promise((resolve) => {
        finishScheduling = resolve;
      });
      notifications.pendingRequests.set(request.identifier, request);
    });
    await relaunchApp();

    await signOut();
    finishScheduling();

    await expectIdentifiers(notifications, []);
  });

  test('repeats a failed cancellation at the next launch', async () => {
    const { phone, notifications } = await launchWithReminders([{}]);
    notifications.cancelScheduledNotificationAsync.mockRejectedValueOnce(
      new Error('cancellation failed'),
    );
    await signOut();

    await launchWithAdapter(phone, notifications);

    await expectIdentifiers(notifications, []);
  });
});
