import { AppError } from './appError.js';

// A store formats prices in the buyer's currency, so a plan carries them as text.
const PLANS = [
  { id: 'monthly', priceText: '€4.99', introPriceText: '€1.99' },
  { id: 'annual', priceText: '€39.99', introPriceText: null },
];

async function rejectAsUnavailable() {
  throw new AppError('billing_unavailable');
}

/**
 * The BillingService without a store behind it. `purchase(planId)`, `restore()` and `getStatus()`
 * resolve to `{ state, plan, periodEndsAt, introUsed, receipt }`. `receipt` is null without a
 * purchase, and is the only part that the server trusts.
 */
export function createBillingService() {
  return {
    getPlans: async () => PLANS,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getStatus: async () => ({
      state: 'trial',
      plan: 'none',
      periodEndsAt: null,
      introUsed: false,
      receipt: null,
    }),
  };
}
