import { createSlice } from '@reduxjs/toolkit';
import { countries, journalPrompts, rewards, tips } from '@stillspark/content/builtIn';

const BUILT_IN_BUNDLE = {
  version: 0,
  includesPremium: false,
  courses: [],
  steps: [],
  articles: [],
  tips,
  journalPrompts,
  rewards,
  countries,
};

export const contentSlice = createSlice({
  name: 'content',
  // Immer does not descend into a frozen object. That saves a walk of the whole bundle at launch.
  initialState: Object.freeze(BUILT_IN_BUNDLE),
  reducers: { bundleLoaded: (bundle, action) => Object.freeze(action.payload) },
  selectors: {
    selectBundle: (bundle) => bundle,
    selectCourses: (bundle) => bundle.courses,
    selectSteps: (bundle) => bundle.steps,
    selectArticles: (bundle) => bundle.articles,
    selectTips: (bundle) => bundle.tips,
    selectJournalPrompts: (bundle) => bundle.journalPrompts,
    selectRewards: (bundle) => bundle.rewards,
    selectCountries: (bundle) => bundle.countries,
  },
});

export const { bundleLoaded } = contentSlice.actions;

export const {
  selectBundle,
  selectCourses,
  selectSteps,
  selectArticles,
  selectTips,
  selectJournalPrompts,
  selectRewards,
  selectCountries,
} = contentSlice.selectors;
