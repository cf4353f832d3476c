import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../locales/index.js';
import { clock } from './clock.js';

const CHANNEL_ID = 'reminders';
const DAYS_PER_WEEK = 7;
const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

// Without a handler, a reminder that is due while the app is open is dropped. Android shows a banner
// only together with the sound.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// An identifier is `<routine id>:<day or "daily">`. Scheduling it again replaces the notification.
const getRoutineId = (identifier) => identifier.split(':')[0];

/** The text depends only on `activity`: a lock screen must show nothing that the user wrote. */
function buildRequests({ id, days, time, activity }) {
  const [hour, minute] = time.split(':').map(Number);
  const buildRequest = (suffix, repetition) => ({
    identifier: `${id}:${suffix}`,
    content: {
      title: i18n.t('common.appName'),
      body: i18n.t(`routines.notifications.${activity}`),
      data: { activity },
    },
    trigger: { ...repetition, hour, minute, channelId: CHANNEL_ID },
  });

  if (days.length === DAYS_PER_WEEK) return [buildRequest('daily', { type: DAILY })];
  // A routine's days count from 0 for Sunday; Expo's weekdays count from 1.
  return days.map((day) => buildRequest(day, { type: WEEKLY, weekday: day + 1 }));
}

/** Creates the Android channel if it is new. Resolves to false when the user has turned it off. */
async function prepareChannel(notifications) {
  if (Platform.OS !== 'android') return true;
  const channel = await notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('routines.reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** The ReminderService. It uses local notifications only, and no push token. */
export function createReminderService(notifications = Notifications) {
  const fingerprintsById = new Map();
  notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  /** Resolves to 'granted', 'requestable' (the system would show its dialog) or 'denied'. */
  async function getPermission() {
    if (!(await prepareChannel(notifications))) return 'denied';
    const { status, granted, canAskAgain } = await notifications.getPermissionsAsync();
    // On Android, `granted` stays true when notifications are disabled; `status` does not.
    if (status === 'granted') return 'granted';
    return canAskAgain && !granted ? 'requestable' : 'denied';
  }

  async function requestPermission() {
    if ((await getPermission()) === 'requestable') {
      await notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
    return getPermission();
  }

  async function listIdentifiers() {
    const requests = await notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  }

  async function cancel(id) {
    fingerprintsById.delete(id);
    for (const identifier of await listIdentifiers()) {
      if (getRoutineId(identifier) !== id) continue;
      await notifications.cancelScheduledNotificationAsync(identifier);
    }
  }

  /**
   * Replaces the notifications of `routine`. Android's alarms are instants that a force stop clears,
   * so they are set again in each process and time zone. Setting them more often than that would
   * drop an alarm that is due but delayed.
   */
  async function schedule(routine) {
    const requests = buildRequests(routine);
    const fingerprint = JSON.stringify([requests, clock.getTimezone()]);
    const pendingIdentifiers = await listIdentifiers();
    const isPending = requests.every(({ identifier }) => pendingIdentifiers.includes(identifier));
    if (isPending && fingerprintsById.get(routine.id) === fingerprint) return;
    await cancel(routine.id);
    for (const request of requests) await notifications.scheduleNotificationAsync(request);
    fingerprintsById.set(routine.id, fingerprint);
  }

  /** Calls `listener` with the activity of each tapped reminder, and of one that started the app. */
  function subscribeToTaps(listener) {
    function handleResponse(response) {
      notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.activity);
    }
    const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    getPermission,
    requestPermission,
    schedule,
    cancel,
    listScheduledIds: async () => [...new Set((await listIdentifiers()).map(getRoutineId))],
    subscribeToTaps,
  };
}
