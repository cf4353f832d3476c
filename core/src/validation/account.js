import { FOCUS_AREAS } from '../content.js';
import { countCharacters } from '../text.js';

// Each validator returns an error code, or null when the value is valid. The app maps the code to
// text, and the server puts it in a 400 response.

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const MAX_FOCUS_AREAS = 3;
const MAX_EMAIL_LENGTH = 254;

// The HTML standard's pattern for an e-mail input, with a dot required in the domain.
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function validateEmail(email) {
  const address = normalizeEmail(email);
  if (address === '') return 'email_required';
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address) ? null : 'email_invalid';
}

const removeSubaddress = (email) => normalizeEmail(email).replace(/\+[^@]*@/, '@');

/** Returns true when both addresses reach one mailbox, ignoring case and a +suffix. */
export function isSameMailbox(firstEmail, secondEmail) {
  return removeSubaddress(firstEmail) === removeSubaddress(secondEmail);
}

export function validatePassword(password) {
  const length = countCharacters(password);
  if (length < MIN_PASSWORD_LENGTH) return 'password_too_short';
  return length > MAX_PASSWORD_LENGTH ? 'password_too_long' : null;
}

export function validateFocusAreas(focusAreas) {
  const knownAreaCount = FOCUS_AREAS.filter((area) => focusAreas.includes(area)).length;
  if (knownAreaCount !== focusAreas.length) return 'focus_areas_invalid';
  if (knownAreaCount === 0) return 'focus_areas_required';
  return knownAreaCount > MAX_FOCUS_AREAS ? 'focus_areas_too_many' : null;
}
