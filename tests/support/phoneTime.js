/** Moves the clock of `phone` by `durationMs`, and leaves the server's clock as it is. */
export function advancePhoneClock({ device: { clock } }, durationMs) {
  clock.setOffsetMs(clock.getOffsetMs() + durationMs);
}

/** Sends the app to the background, and returns to it `durationMs` later. */
export function leaveApp(phone, durationMs) {
  phone.device.appState.emitChange('background');
  advancePhoneClock(phone, durationMs);
  phone.device.appState.emitChange('active');
}
