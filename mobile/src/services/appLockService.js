export function createAppLockService() {
  return {};
}
