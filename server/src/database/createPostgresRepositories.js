import { createUserRepository } from '../account/userRepository.js';
import { createEmailTokenRepository } from '../auth/emailTokenRepository.js';
import { createSessionRepository } from '../auth/sessionRepository.js';
import { createCoachRequestRepository } from '../coach/coachRequestRepository.js';
import { createContentBundleRepository } from '../content/contentBundleRepository.js';
import { createEntitlementRepository } from '../entitlement/entitlementRepository.js';
import { createPendingMailRepository } from '../mail/pendingMailRepository.js';
import { createSparkEventRepository } from '../sparks/sparkEventRepository.js';
import { createDatabase, runInTransaction } from './queries.js';

function createRepositories(database) {
  return {
    users: createUserRepository(database),
    sessions: createSessionRepository(database),
    emailTokens: createEmailTokenRepository(database),
    pendingMails: createPendingMailRepository(database),
    entitlements: createEntitlementRepository(database),
    sparkEvents: createSparkEventRepository(database),
    coachRequests: createCoachRequestRepository(database),
    contentBundles: createContentBundleRepository(database),
  };
}

export function createPostgresRepositories(pool) {
  return {
    ...createRepositories(createDatabase(pool)),
    checkConnection: () => pool.query('SELECT 1'),

    /**
     * `runWork` must use only the repositories that it receives: if every connection's transaction
     * waited for a second connection, the pool would deadlock.
     */
    runInTransaction: (runWork) =>
      runInTransaction(pool, (database) => runWork(createRepositories(database))),
  };
}
