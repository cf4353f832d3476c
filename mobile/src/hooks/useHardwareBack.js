import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDevice } from './useDevice.js';

/** Sends Android's back button to `onBack` in a screen with pages. Pass null on the first page. */
export function useHardwareBack(onBack) {
  const { subscribeToBackButton } = useDevice();
  useFocusEffect(
    useCallback(
      () => (onBack ? subscribeToBackButton(onBack) : undefined),
      [onBack, subscribeToBackButton],
    ),
  );
}
