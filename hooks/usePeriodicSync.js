import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { requestSync } from "../state/apiRequests";
import { selectIsForeground } from "../state/sync/connection";

const SYNC_INTERVAL_MS = 30_000;

/** Syncs periodically while the screen is shown, because a healthy socket can lose an event. */
export default function usePeriodicSync(isEnabled) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => {
    if (!isEnabled || !isFocused || !isForeground) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(requestSync()), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isEnabled, isFocused, isForeground]);
}
