import { BackHandler } from 'react-native';

/** Calls `listener` in place of the default action of Android's back button. */
export function subscribeToBackButton(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
