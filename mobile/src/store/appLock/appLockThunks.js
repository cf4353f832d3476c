export const loadAppLock = () => async () => {};
export const applyAppStateToLock = () => async () => {};
