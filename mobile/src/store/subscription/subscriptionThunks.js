import { AppError, ignoreAppError } from '../../services/appError.js';
import { refreshContent } from '../content/contentThunks.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { applyAccount } from '../session/accountThunks.js';
import { selectEntitlement, selectUser } from '../session/sessionSlice.js';
import { updateSettings } from '../settingsSlice.js';

const mirrorReceipt = defineUserThunk(async ({ dispatch, getState, user }, receipt) => {
  const entitlement = await user.account.syncReceipt(receipt);
  await dispatch(applyAccount({ user: selectUser(getState()), entitlement }));
});

const activateSubscription = defineUserThunk(async ({ dispatch }, receipt) => {
  await dispatch(mirrorReceipt(receipt));
  dispatch(refreshContent()).catch(ignoreAppError);
});

/** Tells the server about renewals, cancellations and purchases that it has not heard of. */
export const syncSubscription = defineUserThunk(async ({ dispatch, services }) => {
  const { receipt } = await services.billing.getStatus();
  if (receipt !== null) await dispatch(mirrorReceipt(receipt));
});

/** Resolves to the store's plans, without the introductory price once it has been used. */
export const loadPlans = defineUserThunk(async ({ getState, services: { billing } }) => {
  const [plans, status] = await Promise.all([billing.getPlans(), billing.getStatus()]);
  const isIntroUsed = status.introUsed || selectEntitlement(getState()).introUsed;
  return isIntroUsed ? plans.map((plan) => ({ ...plan, introPriceText: null })) : plans;
});

export const purchasePlan = defineUserThunk(async ({ dispatch, services: { billing } }, planId) => {
  // The store may have charged for an earlier attempt whose receipt never reached the server.
  const status = await billing.getStatus();
  const { receipt } = status.state === 'active' ? status : await billing.purchase(planId);
  await dispatch(activateSubscription(receipt));
});

export const restorePurchases = defineUserThunk(async ({ dispatch, services }) => {
  const { state, receipt } = await services.billing.restore();
  if (receipt === null || state === 'expired') throw new AppError('nothing_to_restore');
  await dispatch(activateSubscription(receipt));
});

/** When the setting cannot be stored, the Paywall opens once more after the next launch. */
export const markTrialEndPaywallSeen = () => (dispatch) =>
  dispatch(updateSettings({ hasSeenTrialEndPaywall: true })).catch(ignoreAppError);
