import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * `runTransfer(createThunk, argument)` dispatches `createThunk({ signal, onProgress }, argument)`.
 * `fraction` is its progress, or null while none runs. Unmounting aborts `signal`.
 */
export function useTransfer() {
  const dispatch = useDispatch();
  const abortControllerRef = useRef(null);
  const [fraction, setFraction] = useState(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runTransfer(createThunk, argument) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setFraction(0);
    try {
      return await dispatch(createThunk({ signal, onProgress: setFraction }, argument));
    } finally {
      setFraction(null);
    }
  }

  return { fraction, runTransfer };
}
