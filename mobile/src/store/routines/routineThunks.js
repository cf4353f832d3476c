export const loadRoutines = () => async () => {};
