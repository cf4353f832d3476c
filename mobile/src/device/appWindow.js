import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';

export const appWindow = {
  /**
   * Android takes the app switcher's snapshot before JavaScript receives the state change, so only
   * the secure flag blanks it. The flag also blocks screenshots, so iOS uses a cover view instead.
   */
  async setIsSecure(isSecure) {
    if (Platform.OS !== 'android') return;
    // The library skips a repeated call, although a recreated activity's window has lost the flag.
    await allowScreenCaptureAsync();
    if (isSecure) await preventScreenCaptureAsync();
  },
  /** Runs the default action of Android's back button. */
  moveToBackground: () => BackHandler.exitApp(),
};
