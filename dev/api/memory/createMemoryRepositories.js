import {
  createEmailTokenRepository,
  createEntitlementRepository,
  createPendingMailRepository,
  createSessionRepository,
  createUserRepository,
} from './accountRepositories.js';
import {
  createCoachRequestRepository,
  createContentBundleRepository,
  createSparkEventRepository,
} from './activityRepositories.js';
import { Table } from './table.js';

/**
 * Stands in for the PostgreSQL repositories. Transactions run one at a time in place of row locks.
 * They do not roll back, which is enough because services finish their checks before they write.
 */
export function createMemoryRepositories() {
  const tables = {
    users: new Table(),
    sessions: new Table(),
    emailTokens: new Table(),
    pendingMails: new Table(),
    entitlements: new Table(),
    sparkLedgers: new Table(),
    coachRequests: new Table(),
    contentBundles: new Table(),
  };
  let previousTransaction = Promise.resolve();

  const repositories = {
    users: createUserRepository(tables),
    sessions: createSessionRepository(tables),
    emailTokens: createEmailTokenRepository(tables),
    pendingMails: createPendingMailRepository(tables),
    entitlements: createEntitlementRepository(tables),
    sparkEvents: createSparkEventRepository(tables),
    coachRequests: createCoachRequestRepository(tables),
    contentBundles: createContentBundleRepository(tables),
    checkConnection: async () => {},

    runInTransaction(runWork) {
      const transaction = previousTransaction.then(() => runWork(repositories));
      previousTransaction = Promise.allSettled([transaction]);
      return transaction;
    },
  };
  return repositories;
}
