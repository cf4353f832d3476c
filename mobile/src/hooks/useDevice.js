import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Gives screens the device's feedback and pickers. Storage and requests go through the store. */
export function useDevice() {
  const { clock, haptics, links, subscribeToBackButton, useKeepAwake, TimePicker } =
    useContext(DeviceContext);
  return { clock, haptics, links, subscribeToBackButton, useKeepAwake, TimePicker };
}
