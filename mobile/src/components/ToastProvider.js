import { createContext, useContext, useEffect, useState } from 'react';

import Toast from './Toast.js';

const TOAST_DURATION_MS = 3000;

const ToastContext = createContext(null);

/** Returns `showToast({ text, sparkCount })`, for a brief confirmation. `sparkCount` is optional. */
export function useToast() {
  return useContext(ToastContext);
}

const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} />}
    </ToastContext>
  );
};

export default ToastProvider;
