import { useEffect, useEffectEvent } from "react";

import { useServices } from "../contexts/ServicesContext";

const SCREEN_READER_EXTENSION_MS = 25_000;

/**
 * Calls `onDismiss` once `notice` has been shown for `durationMs`. Reaching its button takes longer
 * with a screen reader, so it then stays longer.
 */
export default function useAutoDismiss(notice, durationMs, onDismiss) {
  const { system } = useServices();
  const dismissNotice = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    const extensionMs = system.isScreenReaderEnabled() ? SCREEN_READER_EXTENSION_MS : 0;
    const timer = setTimeout(() => dismissNotice(), durationMs + extensionMs);
    return () => clearTimeout(timer);
  }, [durationMs, notice, system]);
}
