import { createEmailTokenService } from '../auth/emailTokenService.js';
import { getElapsedMs } from '../time.js';
import { getRecipient, MAIL_TYPES } from './mailTypes.js';
import { renderMail } from './renderMail.js';

/** Returns the task that delivers one pending mail. When it throws, the job queue retries it. */
export function createSendMailTask({ repositories, mailer, rateLimits, clock, config }) {
  const emailTokenService = createEmailTokenService({ repositories, clock });

  async function createTokenUrl(mailType, user) {
    const { tokenPath } = MAIL_TYPES[mailType];
    if (!tokenPath) return null;
    const token = await emailTokenService.issueToken(user, mailType);
    return `${config.publicUrl}${tokenPath}?token=${token}`;
  }

  async function deliverMail(mailType, user) {
    const recipient = getRecipient(mailType, user);
    if (recipient === null) return;
    try {
      await rateLimits.mailDeliveries.enforceLimit(recipient);
      const tokenUrl = await createTokenUrl(mailType, user);
      await mailer.sendMail({ to: recipient, ...renderMail(mailType, { user, tokenUrl, config }) });
    } catch (error) {
      await rateLimits.mailDeliveries.refundUse(recipient);
      throw error;
    }
  }

  return async function sendPendingMail({ pendingMailId }) {
    const pendingMail = await repositories.pendingMails.findById(pendingMailId);
    if (!pendingMail || getElapsedMs(pendingMail.expiresAt, clock.getNow()) >= 0) return;

    const user = await repositories.users.findById(pendingMail.userId);
    if (user) await deliverMail(pendingMail.mailType, user);
    await repositories.pendingMails.deleteById(pendingMailId);
  };
}
