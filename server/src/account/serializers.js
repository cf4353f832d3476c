import { getEntitlementState } from '@stillspark/core';

function serializeUser(user) {
  return {
    id: user.id,
    email: user.email,
    isEmailVerified: user.isEmailVerified,
    hasPassword: user.passwordHash !== null,
    birthYear: user.birthYear,
    country: user.country,
    consentState: user.consentState,
    guardianEmail: user.guardianEmail,
    isGuardianEmailLocked: user.consentGrantedAt !== null,
    isConsentDeclined: user.isConsentDeclined,
    focusAreas: user.focusAreas,
    reminderTime: user.reminderTime,
    timezone: user.timezone,
    createdAt: user.createdAt,
  };
}

/** `entitlement` is null before onboarding. */
export function serializeEntitlement(entitlement, now) {
  return entitlement && { ...entitlement, state: getEntitlementState(entitlement, now) };
}

export function serializeAccount({ user, entitlement }, now) {
  return { user: serializeUser(user), entitlement: serializeEntitlement(entitlement, now) };
}

export function serializeConsent(user) {
  return {
    state: user.consentState,
    guardianEmail: user.guardianEmail,
    isDeclined: user.isConsentDeclined,
    pendingSince: user.consentPendingSince,
    grantedAt: user.consentGrantedAt,
    requiredUntil: user.consentRequiredUntil,
    privacyNoticeAcceptedAt: user.createdAt,
  };
}
