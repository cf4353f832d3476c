export const syncSubscription = () => async () => {};
