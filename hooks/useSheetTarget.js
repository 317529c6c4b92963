import { useCallback, useState } from "react";

/** The state of a sheet about one row. `target` is kept while the sheet animates out. */
export default function useSheetTarget() {
  const [target, setTarget] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  const openSheet = useCallback((nextTarget) => {
    setTarget(nextTarget);
    setIsVisible(true);
  }, []);

  return { target, openSheet, sheetProps: { isVisible, onClose: () => setIsVisible(false) } };
}
