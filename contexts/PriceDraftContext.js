import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";

const PriceDraftContext = createContext(null);

/** Collects the commit functions of one screen's price inputs. */
export function PriceDraftProvider({ children }) {
  const [commitFunctions] = useState(() => new Set());

  return <PriceDraftContext value={commitFunctions}>{children}</PriceDraftContext>;
}

/** `commitDraft` saves an input's text, and returns false if the text is invalid. */
export function useRegisterPriceDraft(commitDraft) {
  const commitFunctions = useContext(PriceDraftContext);
  const commitLatestDraft = useEffectEvent(commitDraft);

  useEffect(() => {
    const commitFunction = () => commitLatestDraft();
    commitFunctions.add(commitFunction);
    return () => commitFunctions.delete(commitFunction);
  }, [commitFunctions]);
}

/**
 * Returns a function that saves the prices that are still being typed, and returns false if one is
 * invalid. A button press does not blur an input, so call it before an action that needs the prices.
 */
export function useCommitPriceDrafts() {
  const commitFunctions = useContext(PriceDraftContext);

  return () => [...commitFunctions].map((commitDraft) => commitDraft()).every(Boolean);
}
