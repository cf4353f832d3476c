import { useEffect, useEffectEvent } from 'react';

/** Calls `onMount` once, after the first render. Its result is ignored, so it may be asynchronous. */
export function useMountEffect(onMount) {
  const handleMount = useEffectEvent(onMount);

  useEffect(() => {
    handleMount();
  }, []);
}
