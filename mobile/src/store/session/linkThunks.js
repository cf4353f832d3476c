import { routeRequested, selectRequestedRoute } from './sessionSlice.js';

const LINK_PATTERN = /^stillspark:\/\/(signin|verify-email)\/?\?(?:[^#]*&)?token=([\w-]+)/;
const ROUTE_NAMES = { signin: 'SignInLink', 'verify-email': 'VerifyEmail' };

/**
 * Requests the screen that redeems the token in `url`, and ignores any other URL. The request waits
 * while the current stage lacks that screen: VerifyEmail for a sign-in, and the SignInLink of a
 * signed-in user for a ReauthenticationForm.
 */
export const openLink = (url) => (dispatch) => {
  const [, path, token] = LINK_PATTERN.exec(url) ?? [];
  if (token) dispatch(routeRequested({ name: ROUTE_NAMES[path], params: { token } }));
};

export function selectPendingSignInToken(state) {
  const route = selectRequestedRoute(state);
  return route?.name === ROUTE_NAMES.signin ? route.params.token : null;
}

export const selectIsVerificationPending = (state) =>
  selectRequestedRoute(state)?.name === ROUTE_NAMES['verify-email'];

/** Removes and returns the waiting sign-in token, or null, so that only one caller redeems it. */
export const takePendingSignInToken = () => (dispatch, getState) => {
  const token = selectPendingSignInToken(getState());
  if (token !== null) dispatch(routeRequested(null));
  return token;
};
