import { useRef, useState } from 'react';

/**
 * Runs `action` for a button. A second tap is ignored while the first is under way, and a failure
 * becomes `errorCode` (with `errorField` when the error names one) for an inline message.
 */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError({ code: actionError.code ?? 'unexpected', field: actionError.field });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    runAction,
    isPending,
    errorCode: error?.code ?? null,
    errorField: error?.field ?? null,
    clearError: () => setError(null),
  };
}
