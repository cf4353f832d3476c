import { createContext, useContext } from 'react';

export const HiddenByLockContext = createContext(false);

/** Returns true in a component that stays mounted below the lock screen or the preview cover. */
export function useIsHiddenByLock() {
  return useContext(HiddenByLockContext);
}
