import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDevice } from './useDevice.js';
import { useIsHiddenByLock } from './useIsHiddenByLock.js';

/** Sends Android's back button to `onBack` in a screen with pages. Pass null on the first page. */
export function useHardwareBack(onBack) {
  const { subscribeToBackButton } = useDevice();
  const isHidden = useIsHiddenByLock();
  useFocusEffect(
    useCallback(
      () => (onBack && !isHidden ? subscribeToBackButton(onBack) : undefined),
      [isHidden, onBack, subscribeToBackButton],
    ),
  );
}
