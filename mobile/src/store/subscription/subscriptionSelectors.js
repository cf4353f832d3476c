import { DAY_MS, GRACE_DAYS, toLocalDate } from '@stillspark/core';

import { selectTimestamp } from '../clockSlice.js';
import { selectEntitlement, selectEntitlementState } from '../session/sessionSlice.js';
import { selectSettings } from '../settingsSlice.js';

const TRIAL_NOTICE_MS = 2 * DAY_MS;

/** Refines the entitlement's state: 'trial', 'trialEnded', 'active', 'ending', 'grace' or 'expired'. */
export function selectSubscriptionStatus(state) {
  const entitlementState = selectEntitlementState(state);
  const entitlement = selectEntitlement(state);
  if (entitlementState === 'expired' && entitlement.periodEndsAt === null) return 'trialEnded';
  if (entitlementState === 'active' && !entitlement.willRenew) return 'ending';
  return entitlementState;
}

/** Returns the local date on which the trial, the paid period or its grace ends or ended. */
export function selectSubscriptionEndDate(state) {
  const status = selectSubscriptionStatus(state);
  if (status === null) return null;
  const { trialEndsAt, periodEndsAt } = selectEntitlement(state);
  if (status === 'trial' || status === 'trialEnded') return toLocalDate(new Date(trialEndsAt));
  const graceMs = status === 'grace' ? GRACE_DAYS * DAY_MS : 0;
  return toLocalDate(new Date(Date.parse(periodEndsAt) + graceMs));
}

export const selectIsTrialEnding = (state) =>
  selectSubscriptionStatus(state) === 'trial' &&
  Date.parse(selectEntitlement(state).trialEndsAt) - selectTimestamp(state) <= TRIAL_NOTICE_MS;

export const selectIsTrialEndPaywallDue = (state) =>
  selectSubscriptionStatus(state) === 'trialEnded' && !selectSettings(state).hasSeenTrialEndPaywall;

export const selectIsSubscribed = (state) =>
  ['active', 'grace'].includes(selectEntitlementState(state));
