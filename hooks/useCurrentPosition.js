import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../contexts/ServicesContext";
import { selectIsForeground } from "../state/sync/connection";

const LOADING_RESULT = { position: null, status: "loading" };

async function readPosition(location) {
  const { status } = await location.getPermission();
  if (status === "undetermined" || status === "denied") {
    return { position: null, status };
  }
  try {
    return { position: await location.getPosition(), status: "ready" };
  } catch {
    return { position: null, status: "unavailable" };
  }
}

/**
 * Reads the device's position. Only `requestPosition` shows the system's permission prompt.
 * `status` is "loading", "undetermined", "denied", "unavailable" or "ready".
 */
export default function useCurrentPosition() {
  const { location } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [result, setResult] = useState(LOADING_RESULT);

  // Runs again on returning to the foreground, since the permission can change in Settings.
  useEffect(() => {
    if (isForeground) {
      readPosition(location).then(setResult);
    }
  }, [location, isForeground]);

  async function requestPosition() {
    await location.requestForegroundPermission();
    setResult(LOADING_RESULT);
    setResult(await readPosition(location));
  }

  return { ...result, requestPosition };
}
