export function createFakeBillingService() {
  return {};
}
