/** A sensor that answers at once. `isAvailable` and `isMatch` set its answers. */
export function createBiometrics() {
  const biometrics = {
    isAvailable: true,
    isMatch: true,
    checkAvailability: async () => biometrics.isAvailable,
    authenticateUser: async () => biometrics.isAvailable && biometrics.isMatch,
  };
  return biometrics;
}
