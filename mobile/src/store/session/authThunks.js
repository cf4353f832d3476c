import { isSameMailbox, normalizeEmail, validateEmail, validatePassword } from '@stillspark/core';

import { AppError, assertValid } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { selectSettings, updateSettings } from '../settingsSlice.js';
import { applyAccount } from './accountThunks.js';
import { routeRequested, selectUser } from './sessionSlice.js';
import { completePendingRemovals, startSession } from './sessionThunks.js';

// Every public request first completes a pending deletion. Otherwise a sign-in would open an
// account that is about to be deleted, and a sign-up would find its address still taken.

function assertValidCredentials({ email, password }) {
  assertValid(validateEmail(email), 'email');
  if (password === '') throw new AppError('password_required', { field: 'password' });
}

function assertValidRegistration({ email, password, guardianEmail, hasAcceptedPrivacyNotice }) {
  assertValid(validateEmail(email), 'email');
  if (guardianEmail !== null && isSameMailbox(email, guardianEmail)) {
    throw new AppError('guardian_email_matches_user', { field: 'email' });
  }
  if (password !== null) assertValid(validatePassword(password), 'password');
  if (!hasAcceptedPrivacyNotice) {
    throw new AppError('privacy_notice_required', { field: 'hasAcceptedPrivacyNotice' });
  }
}

/** Stored on the phone, because the app may be closed before the link is opened. */
const storeLinkRequest = ({ email, isPasswordReset = false }) =>
  updateSettings({
    signInLinkEmail: normalizeEmail(email),
    isPasswordResetRequested: isPasswordReset,
  });

const completeSignIn = (response) => async (dispatch) => {
  await dispatch(updateSettings({ signInLinkEmail: null, isPasswordResetRequested: false }));
  await dispatch(startSession(response));
};

/** With a null `registration.password`, the server mails a link and nobody is signed in yet. */
export const signUp =
  (registration) =>
  async (dispatch, getState, { auth, device }) => {
    assertValidRegistration(registration);
    await dispatch(completePendingRemovals());
    const response = await auth.signUp({ ...registration, timezone: device.clock.getTimezone() });
    await dispatch(response === null ? storeLinkRequest(registration) : completeSignIn(response));
  };

/** `credentials` is `{ email, password }` or `{ email, linkToken }`. */
export const signIn =
  (credentials) =>
  async (dispatch, getState, { auth }) => {
    assertValidCredentials(credentials);
    await dispatch(completePendingRemovals());
    await dispatch(completeSignIn(await auth.signIn(credentials)));
  };

/** Signs in with `{ email, linkToken }`, and offers a new password after "Forgot password". */
export const signInWithLink = (credentials) => async (dispatch, getState) => {
  const { isPasswordResetRequested } = selectSettings(getState());
  await dispatch(signIn(credentials));
  if (isPasswordResetRequested) {
    dispatch(routeRequested({ name: 'ChangePassword', params: { isPasswordReset: true } }));
  }
};

/** `request` is `{ email, isPasswordReset }`. */
export const requestSignInLink =
  (request) =>
  async (dispatch, getState, { auth }) => {
    assertValid(validateEmail(request.email), 'email');
    await dispatch(completePendingRemovals());
    await auth.requestSignInLink(request.email);
    await dispatch(storeLinkRequest(request));
  };

/** Replaces the signed-in user's session token. `proof` is `{ password }` or `{ linkToken }`. */
export const reauthenticateUser = defineUserThunk(
  async ({ dispatch, getState, services, user }, proof) => {
    const credentials = { email: selectUser(getState()).email, ...proof };
    assertValidCredentials(credentials);
    const signInRequest = services.auth.signIn(credentials).then((response) => {
      // After a deletion on the web, anyone can register the cached address as a new account.
      if (response.user.id !== user.userId) throw new AppError('invalid_credentials');
      return response;
    });
    await dispatch(applyAccount(await user.client.renewSession(signInRequest)));
  },
);

export const requestReauthenticationLink = defineUserThunk(({ getState, services }) =>
  services.auth.requestSignInLink(selectUser(getState()).email),
);
