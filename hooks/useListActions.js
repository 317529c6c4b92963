import { useDispatch } from "react-redux";

import useClaimSnackbar from "./useClaimSnackbar";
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

  /** Returns the error of a limit that `drafts` exceed, or null once they are on the list. */
  function addDrafts(drafts) {
    const { error, addedCount } = dispatch(addToList(drafts));
    if (error) {
      return error;
    }
    const result = addedCount === 0 ? "duplicate" : "added";
    system.playTapHaptic();
    showSnackbar(
      drafts.length === 1
        ? { messageKey: `list.${result}Text`, values: { text: drafts[0].text.trim() } }
        : { messageKey: `list.${result}Count`, values: { count: addedCount } },
    );
    return null;
  }

  function deleteEntries(entries) {
    dispatch(deleteListEntries({ ids: entries.map((entry) => entry.id) }));
    if (entries.length === 1 && entries[0].claimedRunId) {
      showClaimSnackbar("list.claim.deleted", entries[0]);
      return;
    }
    showSnackbar({
      messageKey: "list.deleted",
      values: { count: entries.length, text: entries[0].text },
      actionKey: "common.undo",
      onAction: () => dispatch(createEntriesFromDrafts(entries)),
    });
  }

  return { addDrafts, deleteEntries };
}
