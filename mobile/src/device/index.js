import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { TextInput } from 'react-native';

import { appState } from './appState.js';
import { appWindow } from './appWindow.js';
import { subscribeToBackButton } from './backButton.js';
import { biometrics } from './biometrics.js';
import { clock } from './clock.js';
import { documents } from './documents.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { links } from './links.js';
import { network } from './network.js';
import { secureStore } from './secureStore.js';
import TimePicker from './TimePicker.js';

/** Everything that the app needs from the phone. */
export const phoneDevice = {
  appState,
  appWindow,
  biometrics,
  clock,
  documents,
  files,
  haptics,
  keyValueStore: AsyncStorage,
  links,
  network,
  secureStore,
  getFocusedField: () => TextInput.State.currentlyFocusedInput(),
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  getRegionCode: () => getLocales()[0].regionCode,
  subscribeToBackButton,
  useKeepAwake,
  TimePicker,
};
