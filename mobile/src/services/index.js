import { createApiClient } from './apiClient.js';
import { createAuthService } from './authService.js';
import { createUuid } from './ids.js';
import { createJsonStorage } from './jsonStorage.js';
import { createSessionService } from './sessionService.js';
import { createSettingsService } from './settingsService.js';

/** Builds the services that exist without a user. `session` hands out those of each user. */
export function createServices({ apiUrl, device, billing, reminders }) {
  const sendPublicRequest = createApiClient({ apiUrl, network: device.network });
  const storage = createJsonStorage(device.keyValueStore, 'device.');

  return {
    device,
    billing,
    reminders,
    auth: createAuthService(sendPublicRequest),
    session: createSessionService({ device, storage, sendPublicRequest }),
    signedOutSettings: createSettingsService(storage),
    createId: () => createUuid(device.clock.getNow(), device.getRandomBytes),
  };
}
