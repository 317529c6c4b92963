import { createContext, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const SNACKBAR_DURATION_MS = 6000;

const CurrentSnackbarContext = createContext(null);
const ShowSnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => setSnackbar(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={setSnackbar}>
      <CurrentSnackbarContext value={snackbar}>{children}</CurrentSnackbarContext>
    </ShowSnackbarContext>
  );
}

/** Returns `showSnackbar({message, actionLabel?, onAction?})`. Passing null hides the snackbar. */
export function useShowSnackbar() {
  return useContext(ShowSnackbarContext);
}

export function useCurrentSnackbar() {
  return useContext(CurrentSnackbarContext);
}
