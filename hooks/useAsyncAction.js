import { useRef, useState } from "react";

import useTranslation from "./useTranslation";

/**
 * Tracks an async user action that needs a connection. `runAction` ignores a second call while one
 * is running, and turns a rejection into a translated `errorMessage`.
 */
export default function useAsyncAction(action) {
  const { translateError } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    runAction,
    isRunning,
    error,
    errorMessage: error && translateError(error),
    clearError: () => setError(null),
  };
}
