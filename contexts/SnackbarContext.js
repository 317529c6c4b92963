import { createContext, useContext, useEffect, useMemo, useState } from "react";

import { useServices } from "./ServicesContext";
import useAutoDismiss from "../hooks/useAutoDismiss";
import useTranslation from "../hooks/useTranslation";

const SNACKBAR_DURATION_MS = 6000;

const CurrentSnackbarContext = createContext(null);
const ShowSnackbarContext = createContext(null);

function translateSnackbar(
  { messageKey, values, error, actionKey, onAction },
  { t, translateError },
) {
  return {
    message: error ? translateError(error) : t(messageKey, values),
    actionLabel: actionKey && t(actionKey),
    onAction,
  };
}

export function SnackbarProvider({ children }) {
  const { system } = useServices();
  const translation = useTranslation();
  const [options, setOptions] = useState(null);
  const snackbar = useMemo(
    () => options && translateSnackbar(options, translation),
    [options, translation],
  );

  useEffect(() => {
    if (snackbar) {
      system.announceMessage(snackbar.message);
    }
  }, [snackbar, system]);

  useAutoDismiss(options, SNACKBAR_DURATION_MS, () => setOptions(null));

  return (
    <ShowSnackbarContext value={setOptions}>
      <CurrentSnackbarContext value={snackbar}>{children}</CurrentSnackbarContext>
    </ShowSnackbarContext>
  );
}

/**
 * Returns `showSnackbar({messageKey, values?, actionKey?, onAction?})`, which takes locale keys so
 * that the text follows the current language. `{error}` shows an API error; null hides the snackbar.
 */
export function useShowSnackbar() {
  return useContext(ShowSnackbarContext);
}

export function useCurrentSnackbar() {
  return useContext(CurrentSnackbarContext);
}
