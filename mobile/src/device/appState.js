import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener` with 'active', 'inactive' (iOS only, as in the app switcher) or 'background'. */
  subscribeToChanges(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
