import { useState } from "react";

/**
 * Drives a ConfirmSheet whose `action` unmounts it or leaves the screen. The action runs once the
 * sheet has closed, so that no modal is presented during the transition.
 */
export default function useConfirmation(action) {
  const [status, setStatus] = useState("closed");

  function handleHidden() {
    if (status === "confirmed") {
      setStatus("closed");
      action();
    }
  }

  return {
    requestConfirmation: () => setStatus("open"),
    sheetProps: {
      isVisible: status === "open",
      onConfirm: () => setStatus("confirmed"),
      onClose: () => setStatus((current) => (current === "open" ? "closed" : current)),
      onHidden: handleHidden,
    },
  };
}
