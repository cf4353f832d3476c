import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsHiddenByLock } from './useIsHiddenByLock.js';

/** Has the screen reader speak `text` whenever it changes, unless the app lock hides the screen. */
export function useAnnouncement(text) {
  const isHidden = useIsHiddenByLock();
  const announceText = useEffectEvent(() => {
    if (!isHidden) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (text) announceText();
  }, [text]);
}
