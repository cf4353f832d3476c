import { DAY_MS, getEntitlementState } from '@stillspark/core';
import { AppError } from '@stillspark/mobile/src/services/appError.js';
import { createBillingService } from '@stillspark/mobile/src/services/billingService.js';

const PERIOD_DAYS = { monthly: 30, annual: 365 };

const PERIODS_BY_STATE = {
  active: { remainingDays: PERIOD_DAYS.monthly, willRenew: true },
  grace: { remainingDays: -1, willRenew: true },
  expired: { remainingDays: -1, willRenew: false },
};

/** A BillingService for one store account, in memory. It charges nothing and never renews. */
export function createFakeBillingService({ clock, network }) {
  const productionService = createBillingService();
  const purchasedPlanIds = [];
  let subscription = null;
  let failure = null;

  function assertReachable() {
    if (failure === 'offline' || !network.getIsOnline()) throw new AppError('offline');
  }

  const buildSubscription = (plan, { remainingDays, willRenew }) => ({
    plan,
    periodEndsAt: new Date(clock.getNow().getTime() + remainingDays * DAY_MS).toISOString(),
    willRenew,
    introUsed: plan === 'monthly' || subscription?.introUsed === true,
  });

  async function getStatus() {
    assertReachable();
    if (subscription === null) return productionService.getStatus();
    const { willRenew, ...status } = subscription;
    const now = clock.getNow();
    // The store knows nothing of the server's trial.
    const state = getEntitlementState({ ...subscription, trialEndsAt: now.toISOString() }, now);
    return { ...status, state, receipt: JSON.stringify(subscription) };
  }

  return {
    getStatus,
    restore: getStatus,

    async getPlans() {
      assertReachable();
      return productionService.getPlans();
    },

    async purchase(planId) {
      assertReachable();
      if (failure === 'refused') throw new AppError('purchase_refused');
      purchasedPlanIds.push(planId);
      const period = { remainingDays: PERIOD_DAYS[planId], willRenew: true };
      subscription = buildSubscription(planId, period);
      return getStatus();
    },

    purchasedPlanIds,
    getSubscription: () => subscription,
    getFailure: () => failure,

    /** `state` is 'trial' (nothing bought), 'active', 'grace' or 'expired'. */
    setState(state) {
      subscription =
        state === 'trial' ? null : buildSubscription('monthly', PERIODS_BY_STATE[state]);
    },

    /** `nextFailure` is 'offline' (every call fails), 'refused' (purchases fail) or null. */
    setFailure(nextFailure) {
      failure = nextFailure;
    },
  };
}
