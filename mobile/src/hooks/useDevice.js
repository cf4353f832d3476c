import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Gives screens the device's feedback and pickers. Storage and requests go through the store. */
export function useDevice() {
  return useContext(DeviceContext);
}
