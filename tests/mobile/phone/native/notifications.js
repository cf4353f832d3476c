import { createEmitter } from '@stillspark/dev/standIns/emitter.js';
import { Platform } from 'react-native';

import { registerExpoModule } from './registry.js';

const responses = createEmitter();
let lastResponse = null;
let status = 'undetermined';

export const scheduledRequests = new Map();

export function grantPermission() {
  status = 'granted';
}

export function tapNotification(identifier) {
  lastResponse = { notification: { request: scheduledRequests.get(identifier) } };
  responses.emitEvent(lastResponse);
}

const getPermission = async () => ({ status, granted: status === 'granted', canAskAgain: true });

// Android returns a notification's data as JSON text.
const serializeContent = ({ data, ...content }) =>
  Platform.OS === 'android'
    ? { ...content, dataString: JSON.stringify(data) }
    : { ...content, data };

registerExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: getPermission,
  requestPermissionsAsync() {
    grantPermission();
    return getPermission();
  },
});

registerExpoModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()],
  cancelScheduledNotificationAsync: async (identifier) => void scheduledRequests.delete(identifier),
  async scheduleNotificationAsync(identifier, content, trigger) {
    scheduledRequests.set(identifier, { identifier, content: serializeContent(content), trigger });
    return identifier;
  },
});

registerExpoModule('ExpoNotificationsEmitter', {
  addListener: (eventName, listener) => ({ remove: responses.addListener(listener) }),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
});

beforeEach(() => {
  scheduledRequests.clear();
  lastResponse = null;
  status = 'undetermined';
});
