import { serializeEntitlement } from '../account/serializers.js';
import { runWithUserLock } from '../account/userLock.js';
import { ApiError } from '../apiError.js';

/** Stores `{ plan, periodEndsAt, willRenew, introUsed }` and returns the updated entitlement. */
export function saveSubscription(repositories, userId, subscription) {
  return runWithUserLock({ repositories, userId }, async (transaction) => {
    const entitlement = await transaction.entitlements.findByUserId(userId);
    if (!entitlement) throw new ApiError('onboarding_required');
    // A second phone can hold an older receipt, which must not shorten the access.
    if (new Date(subscription.periodEndsAt) < new Date(entitlement.periodEndsAt))
      return entitlement;

    const updatedEntitlement = {
      ...entitlement,
      plan: subscription.plan,
      periodEndsAt: subscription.periodEndsAt,
      willRenew: subscription.willRenew,
      // The introductory offer applies once, whatever a later receipt says.
      introUsed: entitlement.introUsed || subscription.introUsed,
    };
    await transaction.entitlements.update(updatedEntitlement);
    return updatedEntitlement;
  });
}

export function createEntitlementService({ repositories, verifyReceipt, clock }) {
  return {
    async syncReceipt(userId, receipt) {
      const subscription = await verifyReceipt(receipt);
      if (!subscription) throw new ApiError('invalid_receipt', { field: 'receipt' });
      const entitlement = await saveSubscription(repositories, userId, subscription);
      return serializeEntitlement(entitlement, clock.getNow());
    },
  };
}
