import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  // Android's weak class includes face recognition that a photograph can pass.
  checkAvailability: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  /** Resolves to true on a match. The phone's passcode is never accepted: families often share it. */
  async authenticateUser({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      // An empty label hides the "Enter Password" button on iOS.
      fallbackLabel: '',
    });
    return success;
  },
};
