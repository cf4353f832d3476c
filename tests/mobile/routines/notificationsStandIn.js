import { createEmitter } from '@stillspark/dev/standIns/emitter.js';
import { createReminderService } from '@stillspark/mobile/src/device/reminders.js';
import { waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/app.js';
import { createPhoneWithRoutines } from './support.js';

// Under jest-expo the app appears to run in Expo Go, where importing expo-notifications warns.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

export { AndroidImportance } from 'expo-notifications';

export const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  disabledOnAndroid: { status: 'denied', granted: true, canAskAgain: true },
};

/** Stands in for expo-notifications below the real adapter. It outlives the app, as the system does. */
export function createNotifications({
  permission = PERMISSIONS.granted,
  dialogResult = permission,
}) {
  const pendingRequests = new Map();
  const responses = createEmitter();
  let lastResponse = null;

  const notifications = {
    permission,
    pendingRequests,
    setNotificationHandler() {},
    setNotificationChannelAsync: jest.fn(async (id, channel) => ({ id, ...channel })),
    getPermissionsAsync: jest.fn(async () => notifications.permission),
    requestPermissionsAsync: jest.fn(async () => {
      notifications.permission = dialogResult;
      return dialogResult;
    }),
    getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
    scheduleNotificationAsync: jest.fn(async (request) => {
      pendingRequests.set(request.identifier, request);
      return request.identifier;
    }),
    cancelScheduledNotificationAsync: jest.fn(async (identifier) => {
      pendingRequests.delete(identifier);
    }),
    addNotificationResponseReceivedListener: (listener) => ({
      remove: responses.addListener(listener),
    }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    tapNotification(identifier) {
      lastResponse = { notification: { request: pendingRequests.get(identifier) } };
      responses.emitEvent(lastResponse);
    },
  };
  return notifications;
}

/** Runs `triggerSync`, and waits for the sync that it causes. The stand-in answers without I/O. */
export async function waitForSync(notifications, triggerSync) {
  notifications.getPermissionsAsync.mockClear();
  await triggerSync();
  await waitFor(() => expect(notifications.getPermissionsAsync).toHaveBeenCalled());
}

export const readPermission = (notifications) =>
  createReminderService(notifications).getPermission();

export const launchWithAdapter = (phone, notifications) =>
  launchApp(phone, { reminders: createReminderService(notifications) });

/** Launches the app with stored routines and the real adapter, and waits for the first sync. */
export async function launchWithReminders(fieldList, options = {}) {
  const { phone, user } = await createPhoneWithRoutines(fieldList);
  const notifications = createNotifications(options);
  const relaunchApp = () =>
    waitForSync(notifications, () => launchWithAdapter(phone, notifications));
  await relaunchApp();
  return { phone, user, notifications, relaunchApp };
}

export const expectIdentifiers = (notifications, expectedIdentifiers) =>
  waitFor(() =>
    expect(new Set(notifications.pendingRequests.keys())).toEqual(new Set(expectedIdentifiers)),
  );
