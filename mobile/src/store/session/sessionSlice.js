import { createSlice } from '@reduxjs/toolkit';
import { getEntitlementState, hasPremiumAccess } from '@stillspark/core';

import { selectTimestamp } from '../clockSlice.js';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    // 'launching', 'failed' or 'ready'.
    launchStatus: 'launching',
    // Also true during the retry of a failed launch, while its screen stays visible.
    isLaunchRunning: false,
    account: null,
    expiredUsers: [],
    isDeletionPending: false,
    wasDeletionRequested: false,
    // `{ name, params }` of a screen that a link or a reminder asks for.
    requestedRoute: null,
  },
  reducers: {
    launchStarted: (session) => ({ ...session, isLaunchRunning: true }),
    launchStatusChanged: (session, action) => ({
      ...session,
      launchStatus: action.payload,
      isLaunchRunning: false,
    }),
    accountReceived: (session, action) => ({
      ...session,
      account: action.payload,
      wasDeletionRequested: false,
    }),
    userClosed: (session) => ({ ...session, account: null, requestedRoute: null }),
    signedOutStateLoaded: (session, { payload: { expiredUsers, pendingDeletionIds } }) => ({
      ...session,
      expiredUsers,
      isDeletionPending: pendingDeletionIds.length > 0,
      wasDeletionRequested: session.wasDeletionRequested || pendingDeletionIds.length > 0,
    }),
    routeRequested: (session, action) => ({ ...session, requestedRoute: action.payload }),
  },
  selectors: {
    selectLaunchStatus: (session) => session.launchStatus,
    selectIsLaunchRunning: (session) => session.isLaunchRunning,
    selectUser: (session) => session.account?.user ?? null,
    selectEntitlement: (session) => session.account?.entitlement ?? null,
    selectExpiredUsers: (session) => session.expiredUsers,
    selectIsDeletionPending: (session) => session.isDeletionPending,
    selectWasDeletionRequested: (session) => session.wasDeletionRequested,
    selectRequestedRoute: (session) => session.requestedRoute,
  },
});

export const {
  launchStarted,
  launchStatusChanged,
  accountReceived,
  userClosed,
  signedOutStateLoaded,
  routeRequested,
} = sessionSlice.actions;

export const {
  selectLaunchStatus,
  selectIsLaunchRunning,
  selectUser,
  selectEntitlement,
  selectExpiredUsers,
  selectIsDeletionPending,
  selectWasDeletionRequested,
  selectRequestedRoute,
} = sessionSlice.selectors;

/** Returns 'signedOut', 'consentPending', 'onboarding' or 'active'. */
export function selectAccountStage(state) {
  const user = selectUser(state);
  if (user === null) return 'signedOut';
  if (user.consentState === 'pending') return 'consentPending';
  return selectEntitlement(state) === null ? 'onboarding' : 'active';
}

/** Returns null before onboarding. */
export function selectEntitlementState(state) {
  const entitlement = selectEntitlement(state);
  return entitlement && getEntitlementState(entitlement, new Date(selectTimestamp(state)));
}

export function selectHasPremiumAccess(state) {
  return hasPremiumAccess(selectEntitlement(state), new Date(selectTimestamp(state)));
}
