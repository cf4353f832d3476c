import { randomUUID } from 'node:crypto';

import { getOffsetTimestamp } from '../time.js';
import { MAIL_TYPES } from './mailTypes.js';

export function createMailQueue({ repositories, jobQueue, rateLimits, clock }) {
  // The job names a row that is deleted with the user, so no user id stays behind in the queue.
  async function enqueueMail(mailType, userId) {
    const expiresAt = getOffsetTimestamp(clock.getNow(), MAIL_TYPES[mailType].lifetimeMs);
    const pendingMail = { id: randomUUID(), userId, mailType, expiresAt };
    await repositories.pendingMails.insert(pendingMail);
    await jobQueue.addJob('send_mail', { pendingMailId: pendingMail.id });
  }

  /** The caller cannot tell whether `email` is registered: the limit applies either way. */
  async function requestMailByEmail(mailType, email) {
    await rateLimits.mailRequests.enforceLimit(email);
    const user = await repositories.users.findByEmail(email);
    if (user) await enqueueMail(mailType, user.id);
  }

  return { enqueueMail, requestMailByEmail };
}
