import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { getErrorMessage } from '../utils/errorMessages';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

const ToastActionsContext = createContext(null);
const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showToast: (message) => setToast({ message, isError: false }),
      showErrorToast: (error) => setToast({ message: getErrorMessage(error), isError: true }),
    }),
    [],
  );

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/** Returns `{showToast(message), showErrorToast(error)}`. */
export function useToast() {
  return useContext(ToastActionsContext);
}

export function useCurrentToast() {
  return useContext(CurrentToastContext);
}
