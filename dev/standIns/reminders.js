import { createEmitter } from './emitter.js';

/** Returns `service` with `setIsDenied(boolean)`, which overrides the system's permission. */
export function addDenialSwitch(service) {
  let isDenied = false;

  return {
    ...service,
    getPermission: async () => (isDenied ? 'denied' : service.getPermission()),
    requestPermission: async () => (isDenied ? 'denied' : service.requestPermission()),
    setIsDenied(value) {
      isDenied = value;
    },
  };
}

/** A ReminderService that shows nothing. `calls` has `[methodName, argument]` for each change. */
export function createFakeReminderService() {
  const calls = [];
  const scheduledIds = new Set();
  const taps = createEmitter();

  return addDenialSwitch({
    calls,
    getPermission: async () => 'granted',
    async requestPermission() {
      calls.push(['requestPermission']);
      return 'granted';
    },
    async schedule(routine) {
      calls.push(['schedule', routine]);
      scheduledIds.add(routine.id);
    },
    async cancel(id) {
      calls.push(['cancel', id]);
      scheduledIds.delete(id);
    },
    listScheduledIds: async () => [...scheduledIds],
    subscribeToTaps: taps.addListener,
    emitTap: taps.emitEvent,
  });
}
