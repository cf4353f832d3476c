export const MINIMUM_AGE = 13;
const MAXIMUM_AGE = 120;

function classifyAge(age, consentAge) {
  if (age < MINIMUM_AGE) return 'under_minimum_age';
  return age < consentAge ? 'consent_required' : 'allowed';
}

export function isPlausibleBirthYear(birthYear, currentYear) {
  return (
    Number.isInteger(birthYear) &&
    birthYear <= currentYear &&
    birthYear >= currentYear - MAXIMUM_AGE
  );
}

/**
 * Returns 'under_minimum_age', 'consent_required' or 'allowed'.
 * A birth year gives two possible ages. Without `hasHadBirthday`, the lower one applies.
 */
export function getAgeGateOutcome({ birthYear, hasHadBirthday, currentYear, consentAge }) {
  const age = currentYear - birthYear - (hasHadBirthday ? 0 : 1);
  return classifyAge(age, consentAge);
}

/** Returns true when the two possible ages for `birthYear` lead to different outcomes. */
export function isBirthdayAnswerNeeded({ birthYear, currentYear, consentAge }) {
  const higherAge = currentYear - birthYear;
  return classifyAge(higherAge, consentAge) !== classifyAge(higherAge - 1, consentAge);
}
