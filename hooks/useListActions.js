import { useDispatch } from "react-redux";

import useClaimSnackbar from "./useClaimSnackbar";
import useTranslation from "./useTranslation";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { deleteListEntries } from "../state/shoppingList/mutations";
import { addToList, createEntriesFromDrafts } from "../state/shoppingList/thunks";

/** Returns the list changes that report their result in the snackbar. */
export default function useListActions() {
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const showClaimSnackbar = useClaimSnackbar();
  const { system } = useServices();
  const { t } = useTranslation();

  /** Returns the error of a limit that `drafts` exceed, or null once they are on the list. */
  function addDrafts(drafts) {
    const { error, addedCount } = dispatch(addToList(drafts));
    if (error) {
      return error;
    }
    const result = addedCount === 0 ? "duplicate" : "added";
    const message =
      drafts.length === 1
        ? t(`list.${result}Text`, { text: drafts[0].text.trim() })
        : t(`list.${result}Count`, { count: addedCount });
    system.playTapHaptic();
    showSnackbar({ message });
    return null;
  }

  function deleteEntries(entries) {
    dispatch(deleteListEntries({ ids: entries.map((entry) => entry.id) }));
    if (entries.length === 1 && entries[0].claimedRunId) {
      showClaimSnackbar("list.claim.deleted", entries[0]);
      return;
    }
    showSnackbar({
      message: t("list.deleted", { count: entries.length, text: entries[0].text }),
      actionLabel: t("common.undo"),
      onAction: () => dispatch(createEntriesFromDrafts(entries)),
    });
  }

  return { addDrafts, deleteEntries };
}
