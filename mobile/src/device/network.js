import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` each time the phone regains a connection. */
function subscribeToReconnect(listener) {
  // By default NetInfo polls a Google address on iOS. The app requests no host but its API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
}

export const network = {
  fetch: (url, options) => fetch(url, options),
  subscribeToReconnect,
};
