import { useEffect, useEffectEvent } from "react";

import useHasBecomeTrue from "./useHasBecomeTrue";
import useTranslation from "./useTranslation";
import useUserName from "./useUserName";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";

/** Announces added checklist `entries`. A later batch may be out of view, so it gets a snackbar. */
export default function useAdditionAnnouncement(entries, onShow) {
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const wasEmpty = useHasBecomeTrue(entries.length > 0);
  const lastEntry = entries.at(-1);
  const { firstName } = useUserName(lastEntry?.requesterId);

  const announceBatch = useEffectEvent(({ batchIndex, requestId }) => {
    const count = entries.filter(
      (entry) => entry.batchIndex === batchIndex && entry.requestId === requestId,
    ).length;
    const messageKey = "shopping.checklist.added";
    const values = { name: firstName, count };
    system.playSuccessHaptic();
    if (batchIndex === 0) {
      system.announceMessage(t(messageKey, values));
    } else {
      showSnackbar({ messageKey, values, actionKey: "shopping.checklist.show", onAction: onShow });
    }
  });

  useEffect(() => {
    if (lastEntry?.isNew && (lastEntry.batchIndex > 0 || wasEmpty)) {
      announceBatch(lastEntry);
    }
  }, [lastEntry, wasEmpty]);
}
