import { useEffect, useEffectEvent } from "react";

import useUserName from "./useUserName";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";

/** Announces the latest batch of checklist `entries`, which may be appended out of view. */
export default function useAdditionAnnouncement(entries, onShow) {
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const lastEntry = entries.at(-1);
  const { firstName } = useUserName(lastEntry?.requesterId);

  const announceBatch = useEffectEvent(({ batchIndex, requestId }) => {
    const count = entries.filter(
      (entry) => entry.batchIndex === batchIndex && entry.requestId === requestId,
    ).length;
    system.playSuccessHaptic();
    showSnackbar({
      messageKey: "shopping.checklist.added",
      values: { name: firstName, count },
      actionKey: "shopping.checklist.show",
      onAction: onShow,
    });
  });

  useEffect(() => {
    if (lastEntry?.isNew && lastEntry.batchIndex > 0) {
      announceBatch(lastEntry);
    }
  }, [lastEntry]);
}
