import { validateEmail, validateFocusAreas, validatePassword } from '@stillspark/core';

import { AppError, assertValid, ignoreAppError } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { enableReminders } from '../routines/reminderThunks.js';
import { synchronizeUser } from '../syncThunks.js';
import { applyAccount, updateAccount } from './accountThunks.js';
import { deleteAccount } from './sessionThunks.js';

export const DELETION_KEYWORD = 'DELETE';

/** Saves `{ focusAreas, reminderTime }` and starts the trial. */
export const completeOnboarding = defineUserThunk(async ({ dispatch, user }, answers) => {
  await dispatch(applyAccount(await user.account.completeOnboarding(answers)));
  dispatch(synchronizeUser());
  // Not awaited: Home opens while the system asks for permission.
  dispatch(enableReminders()).catch(ignoreAppError);
});

export const verifyEmail = defineUserThunk(async ({ dispatch, user }, token) => {
  await dispatch(applyAccount(await user.account.verifyEmail(token)));
});

const defineFieldUpdate = (field, validateValue) => (value) => async (dispatch) => {
  assertValid(validateValue(value), field);
  await dispatch(updateAccount({ [field]: value }));
};

/** An unconfirmed address that is sent unchanged gets its mail again. */
export const updateEmail = defineFieldUpdate('email', validateEmail);

/** An address that is sent unchanged gets its mail again. */
export const updateGuardianEmail = defineFieldUpdate('guardianEmail', validateEmail);

export const updatePassword = defineFieldUpdate('password', validatePassword);

export const updateFocusAreas = defineFieldUpdate('focusAreas', validateFocusAreas);

/** Deletes the account when `confirmationText` is DELETION_KEYWORD in any case or spacing. */
export const confirmAccountDeletion = (confirmationText) => async (dispatch) => {
  if (confirmationText.replace(/\s/g, '').toUpperCase() !== DELETION_KEYWORD) {
    throw new AppError('deletion_unconfirmed', { field: 'confirmationText' });
  }
  await dispatch(deleteAccount());
};
