import { useEffect, useEffectEvent, useRef, useState } from "react";

import useTranslation from "./useTranslation";
import { useRegisterPriceDraft } from "../contexts/PriceDraftContext";
import { useServices } from "../contexts/ServicesContext";
import { formatCents, validatePriceText } from "../utils/money";

/** Holds a price input's text, and reports it through `onChange(cents | null)` when committed. */
export default function usePriceDraft(valueCents, onChange) {
  const { system } = useServices();
  const { t } = useTranslation();
  const [draft, setDraft] = useState(null);
  // Submit and blur can both fire before the next render, and must commit only once.
  const uncommittedTextRef = useRef(null);
  const hasDraft = draft !== null;

  function changeText(text) {
    uncommittedTextRef.current = text;
    setDraft({ text });
  }

  function commitDraft() {
    const text = uncommittedTextRef.current;
    if (text === null) {
      return true;
    }
    const { cents, errorMessage } = validatePriceText(text, t);
    if (errorMessage) {
      setDraft({ text, isInvalid: true });
      return false;
    }
    uncommittedTextRef.current = null;
    setDraft(null);
    if (cents !== valueCents) {
      onChange(cents);
    }
    return true;
  }

  useRegisterPriceDraft(commitDraft);
  const commitLatestDraft = useEffectEvent(commitDraft);

  useEffect(() => {
    if (!hasDraft) {
      return undefined;
    }
    // The system may end a backgrounded app without a blur event.
    return system.subscribeToForeground((isForeground) => {
      if (!isForeground) {
        commitLatestDraft();
      }
    });
  }, [hasDraft, system]);

  // An input that unmounts while focused gets no blur event.
  useEffect(() => () => commitLatestDraft(), []);

  return {
    text: draft?.text ?? (valueCents === null ? "" : formatCents(valueCents)),
    errorMessage: draft?.isInvalid ? validatePriceText(draft.text, t).errorMessage : undefined,
    changeText,
    commitDraft,
  };
}
