export function createBiometrics() {
  return {};
}
