/** A sensor that answers at once. `isMatch` sets its answer. */
export function createBiometrics() {
  const biometrics = {
    isMatch: true,
    checkAvailability: async () => true,
    authenticateUser: async () => biometrics.isMatch,
  };
  return biometrics;
}
