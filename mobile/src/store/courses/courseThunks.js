export const loadEnrollments = () => async () => {};
export const storeMergedEnrollments = () => async () => {};
