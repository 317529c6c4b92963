import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from "react";

const SheetQueueContext = createContext(null);

/** iOS drops a modal that is presented while another is on screen, so sheets take turns. */
export function SheetQueueProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const value = useMemo(() => ({ activeSheetId: sheetIds[0], setSheetIds }), [sheetIds]);

  return <SheetQueueContext value={value}>{children}</SheetQueueContext>;
}

/** Queues a sheet while `isVisible`. The active sheet calls `releaseTurn` once it has closed. */
export function useSheetTurn(isVisible) {
  const sheetId = useId();
  const { activeSheetId, setSheetIds } = useContext(SheetQueueContext);
  const hasTurn = activeSheetId === sheetId;

  const releaseTurn = useCallback(
    () => setSheetIds((ids) => (ids.includes(sheetId) ? ids.filter((id) => id !== sheetId) : ids)),
    [setSheetIds, sheetId],
  );

  useEffect(() => {
    if (isVisible) {
      setSheetIds((ids) => (ids.includes(sheetId) ? ids : [...ids, sheetId]));
    } else if (!hasTurn) {
      releaseTurn();
    }
  }, [isVisible, hasTurn, releaseTurn, setSheetIds, sheetId]);

  useEffect(() => releaseTurn, [releaseTurn]);

  return { hasTurn, releaseTurn };
}
