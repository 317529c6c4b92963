import { createContext, useContext, useEffect, useId, useMemo, useState } from "react";

// UIKit dismisses a modal asynchronously, even without an animation.
const DISMISSAL_DURATION_MS = 100;

const SheetQueueContext = createContext(null);

/** iOS drops a modal that is presented while another is on screen, so sheets open one at a time. */
export function SheetQueueProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const activeSheetId = sheetIds[0];
  const value = useMemo(() => ({ activeSheetId, setSheetIds }), [activeSheetId]);

  return <SheetQueueContext value={value}>{children}</SheetQueueContext>;
}

/** Keeps a modal in the queue while `isQueued`, and returns whether it is the first one. */
export function useSheetQueue(isQueued) {
  const sheetId = useId();
  const { activeSheetId, setSheetIds } = useContext(SheetQueueContext);

  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    setSheetIds((ids) => [...ids, sheetId]);
    return () => {
      const dismissalId = Symbol("dismissal");
      setSheetIds((ids) => ids.map((id) => (id === sheetId ? dismissalId : id)));
      setTimeout(
        () => setSheetIds((ids) => ids.filter((id) => id !== dismissalId)),
        DISMISSAL_DURATION_MS,
      );
    };
  }, [isQueued, setSheetIds, sheetId]);

  return isQueued && activeSheetId === sheetId;
}
