import { DAY_MS } from '@stillspark/core';

import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessionService.js';
import { createSendMailTask } from '../mail/sendMailTask.js';
import { getOffsetTimestamp } from '../time.js';

const PENDING_ACCOUNT_RETENTION_MS = 30 * DAY_MS;
const COACH_REQUEST_RETENTION_MS = 30 * DAY_MS;

async function purgeExpiredRecords({ repositories, clock }) {
  const { users, sessions, emailTokens, pendingMails, coachRequests } = repositories;
  const now = clock.getNow();
  const getCutoff = (retentionMs) => getOffsetTimestamp(now, -retentionMs);

  // This comes first, so that a pending user who has reached the age of consent keeps the account.
  await users.clearExpiredConsentRequirements(now.toISOString());
  await users.deletePendingBefore(getCutoff(PENDING_ACCOUNT_RETENTION_MS));
  await sessions.deleteUnusedSince(getCutoff(SESSION_IDLE_TIMEOUT_MS));
  await emailTokens.deleteExpired(now.toISOString());
  await pendingMails.deleteExpired(now.toISOString());
  await coachRequests.deleteBeforeDate(getCutoff(COACH_REQUEST_RETENTION_MS).slice(0, 10));
}

/**
 * Returns the background tasks by name.
 * `dependencies` holds `repositories`, `mailer`, `rateLimits`, `clock` and `config`.
 */
export function createTasks(dependencies) {
  return {
    send_mail: createSendMailTask(dependencies),
    purge_expired_records: () => purgeExpiredRecords(dependencies),
  };
}
