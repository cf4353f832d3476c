import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20000 });

// Responses from the real server update the store at any moment, not only inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Importing expo-notifications on Android requires these native modules, which jest-expo lacks.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => ({ id, ...channel }),
  },
  ExpoTopicSubscriptionModule: {},
});
