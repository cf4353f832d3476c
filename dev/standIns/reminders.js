export function createFakeReminderService() {
  return {};
}
