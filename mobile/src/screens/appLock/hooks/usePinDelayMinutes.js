import { getPinDelayMs, MINUTE_MS } from '@stillspark/core';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { refreshClock, selectTimestamp } from '../../../store/clockSlice.js';

/** Returns the minutes until `lock` accepts another attempt, rounded up. */
export function usePinDelayMinutes(lock) {
  const dispatch = useDispatch();
  const delayMs = getPinDelayMs(lock, useSelector(selectTimestamp));

  // The store's clock advances once a minute, and the delay ends between two of those ticks.
  useEffect(() => {
    if (delayMs === 0) return undefined;
    const timer = setTimeout(() => dispatch(refreshClock()), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, dispatch]);

  return Math.ceil(delayMs / MINUTE_MS);
}
