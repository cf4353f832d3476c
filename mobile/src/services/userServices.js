import { createAccountService } from './accountService.js';
import { createAppLockService } from './appLockService.js';
import { createAuthorizedClient } from './authorizedClient.js';
import { createCoachService } from './coachService.js';
import { createContentService } from './contentService.js';
import { createDataTransferService } from './dataTransfer/dataTransferService.js';
import { createDraftService } from './draftService.js';
import { createRecordStore } from './records/recordStore.js';
import { createSettingsService } from './settingsService.js';
import { createSparkService } from './sparks/sparkService.js';
import { createUserStorage } from './userStorage.js';

/** Builds the services of one user. They reach only that user's token, keys, files and values. */
export function createUserServices(userId, { device, sendPublicRequest, onUnauthorized }) {
  const userStorage = createUserStorage(userId, device);
  const { storage, secureStorage, eraseStorage } = userStorage;
  const client = createAuthorizedClient({ sendPublicRequest, secureStorage, onUnauthorized });
  const records = createRecordStore(userStorage, device.getRandomBytes);
  const account = createAccountService(client);
  const drafts = createDraftService(records.collections.drafts);
  const settings = createSettingsService(storage);
  const sparks = createSparkService({ account, client, storage, collections: records.collections });

  return {
    userId,
    client,
    records,
    account,
    drafts,
    settings,
    sparks,
    appLock: createAppLockService({ account, secureStorage, device }),
    coach: createCoachService({ client, storage, records, drafts }),
    content: createContentService({ client, storage }),
    dataTransfer: createDataTransferService({
      userId,
      account,
      records,
      drafts,
      settings,
      sparks,
      device,
    }),
    eraseStorage,
  };
}
