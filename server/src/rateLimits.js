import { ApiError } from './apiError.js';
import { hashSecret } from './secrets.js';

const WINDOW_SECONDS = 60 * 60;

/**
 * Returns the hourly limits. `createLimiter(options)` returns a rate-limiter-flexible limiter.
 * A subject (a user id, an e-mail address or an IP address) is hashed before it reaches the store.
 */
export function createRateLimits(createLimiter) {
  function createHourlyLimit(keyPrefix, points) {
    const limiter = createLimiter({ keyPrefix, points, duration: WINDOW_SECONDS });
    const recordUse = (subject) => limiter.penalty(hashSecret(subject));

    return {
      recordUse,
      refundUse: (subject) => limiter.reward(hashSecret(subject)),
      resetUses: (subject) => limiter.delete(hashSecret(subject)),

      /** Records one use, and throws `rate_limited` when it exceeds the limit. */
      async enforceLimit(subject) {
        const { consumedPoints, msBeforeNext } = await recordUse(subject);
        if (consumedPoints > points) {
          throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
        }
      },
    };
  }

  return {
    failedPasswords: createHourlyLimit('failed_passwords', 10),
    mailRequests: createHourlyLimit('mail_requests', 5),
    mailDeliveries: createHourlyLimit('mail_deliveries', 5),
    // Each change sends a mail, so without this one account could mail any number of strangers.
    addressChanges: createHourlyLimit('address_changes', 20),
    // A whole school can share one IP address.
    signUps: createHourlyLimit('sign_ups', 1000),
    publicRequests: createHourlyLimit('public_requests', 10_000),
  };
}
