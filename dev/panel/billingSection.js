export function buildBillingSection() {
  return { title: 'Billing', actions: {} };
}
