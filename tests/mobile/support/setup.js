import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20000 });

// Responses from the real server update the store at any moment, not only inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
