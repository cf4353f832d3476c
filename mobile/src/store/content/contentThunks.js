import { defineUserThunk } from '../defineUserThunk.js';
import { selectHasPremiumAccess } from '../session/sessionSlice.js';
import { bundleLoaded, selectBundle } from './contentSlice.js';

export const loadCachedContent = defineUserThunk(async ({ dispatch, user }) => {
  const bundle = await user.content.loadCachedBundle();
  if (bundle !== null) dispatch(bundleLoaded(bundle));
});

export const refreshContent = defineUserThunk(async ({ dispatch, getState, user }) => {
  const { version, includesPremium } = selectBundle(getState());
  const isPremiumTextMissing = !includesPremium && selectHasPremiumAccess(getState());
  const bundle = await user.content.downloadBundle(isPremiumTextMissing ? 0 : version);
  if (bundle !== null) dispatch(bundleLoaded(bundle));
});
