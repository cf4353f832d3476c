export const openLink = () => async () => {};
