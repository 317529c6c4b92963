import { useEffect, useState } from "react";

import { useSheetQueue } from "../contexts/SheetQueueContext";

const PRESENTATION_TIMEOUT_MS = 2000;

/**
 * Decides when a sheet's modal is mounted. iOS drops a modal without an error while a share sheet,
 * picker or SMS composer is on screen, so one that does not report `onShow` is queued again.
 */
export default function useSheetPresentation(isVisible) {
  const [status, setStatus] = useState("closed");
  const isMounted = useSheetQueue(status === "closed" ? isVisible : status !== "dropped");

  if (isMounted && status === "closed") {
    setStatus("presenting");
  }

  useEffect(() => {
    if (status === "presenting") {
      const timer = setTimeout(() => setStatus("dropped"), PRESENTATION_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    if (status === "dropped") {
      const timer = setTimeout(() => setStatus("closed"));
      return () => clearTimeout(timer);
    }
    return undefined;
  }, [status]);

  return {
    isMounted,
    markShown: () => setStatus("shown"),
    markHidden: () => setStatus("closed"),
  };
}
