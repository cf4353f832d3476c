import { isSameMailbox } from '@stillspark/core';

import { ApiError, createFieldError } from '../apiError.js';

/** `field` names the request field that the error refers to. */
export function assertSeparateMailboxes({ email, guardianEmail }, field) {
  if (guardianEmail && isSameMailbox(email, guardianEmail)) {
    throw new ApiError('guardian_email_matches_user', { field });
  }
}

/** The current address is always accepted, because sending it again requests another mail. */
export function assertGuardianEmailAllowed(user, guardianEmail) {
  if (user.consentState === 'not_needed') {
    throw createFieldError('guardianEmail', 'the account does not need guardian consent');
  }
  if (user.consentGrantedAt !== null && guardianEmail !== user.guardianEmail) {
    throw new ApiError('guardian_email_locked', { field: 'guardianEmail' });
  }
}
