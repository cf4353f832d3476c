export const resendCoachMessages = () => async () => {};
