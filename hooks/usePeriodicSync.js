import { useEffect } from "react";
import { useDispatch } from "react-redux";

import useIsScreenVisible from "./useIsScreenVisible";
import { requestSync } from "../state/apiRequests";

const SYNC_INTERVAL_MS = 30_000;

/** Syncs periodically while the screen is shown, because a healthy socket can lose an event. */
export default function usePeriodicSync(isEnabled) {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isEnabled || !isVisible) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(requestSync()), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isEnabled, isVisible]);
}
