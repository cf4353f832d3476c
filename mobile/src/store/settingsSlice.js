import { createSlice } from '@reduxjs/toolkit';

const DEFAULT_SETTINGS = {
  // 'system', 'light' or 'dark'.
  appearance: 'system',
  rewardThemeId: null,
  helpCountryCode: null,
  isNightlyReminderEnabled: true,
  hasSeenTrialEndPaywall: false,
  celebratedLevel: 1,
  acknowledgedLevel: 1,
  hasSeenLockOffer: false,
  lastBackupDate: null,
  lastBackupOfferDate: null,
  // Signed out only: the address that a sign-in link was last requested for.
  signInLinkEmail: null,
  isPasswordResetRequested: false,
};

/** The signed-in user's settings, or the phone's own while nobody is signed in. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (settings, action) => ({ ...DEFAULT_SETTINGS, ...action.payload }),
    settingsChanged: (settings, action) => ({ ...settings, ...action.payload }),
  },
  selectors: { selectSettings: (settings) => settings },
});

const { settingsLoaded, settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

function getSettingsService({ session, signedOutSettings }) {
  const userId = session.getCurrentUserId();
  return userId === null ? signedOutSettings : session.getUserServices(userId).settings;
}

export const loadSettings = () => async (dispatch, getState, services) => {
  dispatch(settingsLoaded(await getSettingsService(services).loadSettings()));
};

/** Applies `changes` at once, and rejects when they could not be stored. */
export const updateSettings = (changes) => async (dispatch, getState, services) => {
  dispatch(settingsChanged(changes));
  await getSettingsService(services).updateSettings(changes);
};
