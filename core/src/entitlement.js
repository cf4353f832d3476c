import { DAY_MS } from './dates.js';

export const TRIAL_DAYS = 7;
export const GRACE_DAYS = 7;

export function createTrialEntitlement(userId, now) {
  return {
    userId,
    state: 'trial',
    plan: 'none',
    trialEndsAt: new Date(now.getTime() + TRIAL_DAYS * DAY_MS).toISOString(),
    periodEndsAt: null,
    willRenew: false,
    introUsed: false,
  };
}

/**
 * Derives 'trial', 'active', 'grace' or 'expired' from the timestamps, so expiry works offline.
 * A period that ends while `willRenew` is true has an outstanding payment and enters grace.
 * A cancelled subscription has `willRenew: false` and expires at `periodEndsAt`.
 */
export function getEntitlementState({ trialEndsAt, periodEndsAt, willRenew }, now) {
  if (periodEndsAt !== null) {
    const overdueMs = now.getTime() - Date.parse(periodEndsAt);
    if (overdueMs < 0) return 'active';
    if (willRenew && overdueMs < GRACE_DAYS * DAY_MS) return 'grace';
  }
  return now.getTime() < Date.parse(trialEndsAt) ? 'trial' : 'expired';
}

/** `entitlement` is null before onboarding. */
export function hasPremiumAccess(entitlement, now) {
  return entitlement !== null && getEntitlementState(entitlement, now) !== 'expired';
}
