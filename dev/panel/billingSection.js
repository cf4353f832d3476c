import { createTrialEntitlement, DAY_MS } from '@stillspark/core';

// Long enough ago that the trial has no effect on the state.
const PAST_TRIAL_AGE_MS = 40 * DAY_MS;

export function buildBillingSection({ services, apiControls, onRelaunch }) {
  const { billing, device, session } = services;

  /** Puts the fake store and the signed-in user's entitlement into `state`. */
  async function setState(state) {
    const entitlement = session.getState().account?.entitlement;
    if (!entitlement) throw new Error('Sign in and finish onboarding to set a billing state.');
    const { userId } = entitlement;
    const trialAgeMs = state === 'trial' ? 0 : PAST_TRIAL_AGE_MS;
    const trial = createTrialEntitlement(userId, new Date(device.clock.getNow() - trialAgeMs));

    billing.setState(state);
    await apiControls.updateEntitlement(userId, { ...trial, ...billing.getSubscription() });
    onRelaunch();
  }

  return {
    title: 'Billing',
    status: `Store: ${billing.getFailure() ?? 'working'}`,
    actions: {
      Trial: () => setState('trial'),
      Active: () => setState('active'),
      Grace: () => setState('grace'),
      Expired: () => setState('expired'),
      'Store works': () => billing.setFailure(null),
      'Store offline': () => billing.setFailure('offline'),
      'Store refuses': () => billing.setFailure('refused'),
    },
  };
}
