import {
  getAgeGateOutcome,
  isBirthdayAnswerNeeded,
  isPlausibleBirthYear,
  MINIMUM_AGE,
} from './age.js';

const FINAL_STEPS = {
  under_minimum_age: ['underMinimumAge'],
  consent_required: ['guardianEmail'],
  allowed: [],
};

/** Returns the four-digit year in `text`, or null when it is not a plausible birth year. */
export function parseBirthYear(text, currentYear) {
  const birthYear = /^\s*\d{4}\s*$/.test(text) ? Number(text) : null;
  return isPlausibleBirthYear(birthYear, currentYear) ? birthYear : null;
}

/**
 * Returns the names of the age gate's steps for `{ birthYear, hasHadBirthday, currentYear,
 * consentAge }`. An answer that has not been given is null, and adds no step that depends on it.
 */
export function listAgeGateSteps(age) {
  if (age.birthYear === null) return ['birthYear', 'country'];
  if (age.currentYear - age.birthYear < MINIMUM_AGE) return ['birthYear', 'underMinimumAge'];

  const finalSteps = FINAL_STEPS[getAgeGateOutcome(age)];
  if (!isBirthdayAnswerNeeded(age)) return ['birthYear', 'country', ...finalSteps];
  return ['birthYear', 'country', 'birthday', ...(age.hasHadBirthday === null ? [] : finalSteps)];
}
