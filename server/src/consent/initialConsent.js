import { countries } from '@stillspark/content/builtIn';
import { findCountry, getAgeGateOutcome, isPlausibleBirthYear } from '@stillspark/core';

import { ApiError, createFieldError } from '../apiError.js';
import { getDateInTimeZone } from '../time.js';
import { assertSeparateMailboxes } from './guardianEmail.js';

export const CONSENT_NOT_NEEDED = {
  consentState: 'not_needed',
  guardianEmail: null,
  isConsentDeclined: false,
  consentPendingSince: null,
  consentGrantedAt: null,
  consentRequiredUntil: null,
};

/** Returns the first instant at which the user has certainly reached `consentAge`. */
function calculateConsentEnd({ birthYear, hasHadBirthday, consentAge }, now) {
  const timestamp = hasHadBirthday
    ? new Date(now).setUTCFullYear(birthYear + consentAge)
    : Date.UTC(birthYear + consentAge + 1, 0, 1);
  return new Date(timestamp).toISOString();
}

/** Applies the age gate to a sign-up, and returns the consent fields of the new user. */
export function determineInitialConsent(signUp, now) {
  const { birthYear, hasHadBirthday, guardianEmail } = signUp;
  const currentYear = Number(getDateInTimeZone(now, signUp.timezone).slice(0, 4));
  if (!isPlausibleBirthYear(birthYear, currentYear)) {
    throw createFieldError('birthYear', `${birthYear} is not a plausible birth year`);
  }

  const { consentAge } = findCountry(countries, signUp.country);
  const age = { birthYear, hasHadBirthday, currentYear, consentAge };
  const outcome = getAgeGateOutcome(age);
  if (outcome === 'allowed') return CONSENT_NOT_NEEDED;
  if (outcome === 'under_minimum_age') throw new ApiError(outcome, { field: 'birthYear' });
  if (!guardianEmail) throw new ApiError('guardian_email_required', { field: 'guardianEmail' });
  assertSeparateMailboxes(signUp, 'guardianEmail');

  return {
    ...CONSENT_NOT_NEEDED,
    consentState: 'pending',
    guardianEmail,
    consentPendingSince: now.toISOString(),
    consentRequiredUntil: calculateConsentEnd(age, now),
  };
}
