export const removeSharedFiles = () => async () => {};
