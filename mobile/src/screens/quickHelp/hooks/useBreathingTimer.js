import { useIsFocused } from '@react-navigation/native';
import { getBreathingState } from '@stillspark/core';
import { useEffect, useState } from 'react';

import { useDevice } from '../../../hooks/useDevice.js';
import { useIsHiddenByLock } from '../../../hooks/useIsHiddenByLock.js';

export const TICK_INTERVAL_MS = 200;

/**
 * Measures the exercise on the device clock. Ticks only read that clock, so late ticks and time in
 * the background cause no drift. The timer waits while another screen covers it.
 */
export function useBreathingTimer() {
  const { clock } = useDevice();
  const isFocused = useIsFocused();
  const isHiddenByLock = useIsHiddenByLock();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const state = getBreathingState(elapsedMs);
  const isRunning = isFocused && !isHiddenByLock && !isPaused && !state.isFinished;

  useEffect(() => {
    if (!isRunning) return undefined;
    let previousTime = clock.getNow();
    const interval = setInterval(() => {
      const now = clock.getNow();
      // The difference is negative when the clock has been set back.
      const deltaMs = Math.max(now - previousTime, 0);
      previousTime = now;
      setElapsedMs((currentMs) => currentMs + deltaMs);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, isRunning]);

  return {
    ...state,
    isPaused,
    isRunning,
    togglePause: () => setIsPaused(!isPaused),
    restartTimer: () => setElapsedMs(0),
  };
}
