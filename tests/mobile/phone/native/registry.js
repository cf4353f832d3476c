import { NativeModules } from 'react-native';

/** Registers a stand-in for the Swift or Kotlin half of an Expo module. */
export function registerExpoModule(name, members) {
  globalThis.expo.modules[name] = { __expo_module_name__: name, ...members };
}

/** Registers a stand-in for a React Native TurboModule. */
export function registerTurboModule(name, members) {
  Object.defineProperty(NativeModules, name, { configurable: true, value: members });
}
