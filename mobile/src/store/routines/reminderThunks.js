export const cancelAllReminders = () => async () => {};
export const syncReminders = () => async () => {};
export const enableReminders = () => async () => {};
export const subscribeToReminderTaps = () => () => () => {};
