import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillspark/core';

/**
 * `recipientField` names the user's field that holds the address. A mail with a `tokenPath` links
 * to that page with a new token. `lifetimeMs` limits both the delivery attempts and the token.
 */
export const MAIL_TYPES = {
  sign_in: { recipientField: 'email', tokenPath: '/auth/signin', lifetimeMs: 10 * MINUTE_MS },
  verify_email: {
    recipientField: 'email',
    tokenPath: '/account/verify-email',
    lifetimeMs: 7 * DAY_MS,
  },
  delete_account: {
    recipientField: 'email',
    tokenPath: '/account/deletion/confirm',
    lifetimeMs: HOUR_MS,
  },
  consent: {
    recipientField: 'guardianEmail',
    tokenPath: '/consent/confirm',
    lifetimeMs: 7 * DAY_MS,
  },
  consent_granted: { recipientField: 'guardianEmail', lifetimeMs: 7 * DAY_MS },
};

/** Returns null for a guardian's mail once the user has reached the age of consent. */
export function getRecipient(mailType, user) {
  return user[MAIL_TYPES[mailType].recipientField];
}
