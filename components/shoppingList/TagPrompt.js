import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import TaggedEntriesSheet from "./TaggedEntriesSheet";
import { ThemeProvider } from "../../contexts/ThemeContext";
import useCurrentTime from "../../hooks/useCurrentTime";
import { selectDueTagPromptRun, tagPromptShown } from "../../state/shoppingList/tagPrompts";
import { selectIsForeground } from "../../state/sync/connection";

/** Asks, once per run, whether to request the entries that are tagged for a friend's store. */
export default function TagPrompt() {
  const dispatch = useDispatch();
  const currentTime = useCurrentTime();
  const isForeground = useSelector(selectIsForeground);
  const dueRun = useSelector((state) => selectDueTagPromptRun(state, currentTime));
  const [shownRun, setShownRun] = useState(null);

  if (dueRun && isForeground && !shownRun) {
    setShownRun(dueRun);
  }

  useEffect(() => {
    if (shownRun) {
      dispatch(tagPromptShown(shownRun.id));
    }
  }, [dispatch, shownRun]);

  return (
    shownRun && (
      <ThemeProvider section="list">
        <TaggedEntriesSheet key={shownRun.id} run={shownRun} onClose={() => setShownRun(null)} />
      </ThemeProvider>
    )
  );
}
