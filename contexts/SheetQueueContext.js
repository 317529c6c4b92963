import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from "react";

const SheetQueueContext = createContext(null);

/** iOS drops a modal that is presented while another is on screen, so sheets take turns. */
export function SheetQueueProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const value = useMemo(() => ({ activeSheetId: sheetIds[0], setSheetIds }), [sheetIds]);

  return <SheetQueueContext value={value}>{children}</SheetQueueContext>;
}

/** Queues a sheet while `isVisible`. The active sheet calls `dequeueSheet` once it has closed. */
export function useSheetQueue(isVisible) {
  const sheetId = useId();
  const { activeSheetId, setSheetIds } = useContext(SheetQueueContext);
  const isActiveSheet = activeSheetId === sheetId;

  const dequeueSheet = useCallback(
    () => setSheetIds((ids) => (ids.includes(sheetId) ? ids.filter((id) => id !== sheetId) : ids)),
    [setSheetIds, sheetId],
  );

  useEffect(() => {
    if (isVisible) {
      setSheetIds((ids) => (ids.includes(sheetId) ? ids : [...ids, sheetId]));
    } else if (!isActiveSheet) {
      dequeueSheet();
    }
  }, [isVisible, isActiveSheet, dequeueSheet, setSheetIds, sheetId]);

  useEffect(() => dequeueSheet, [dequeueSheet]);

  return { isActiveSheet, dequeueSheet };
}
