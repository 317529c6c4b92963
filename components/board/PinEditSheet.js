import { useDispatch } from "react-redux";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import useClaimSnackbar from "../../hooks/useClaimSnackbar";
import useTranslation from "../../hooks/useTranslation";
import { deletePin, updatePin } from "../../state/board/mutations";
import { addPin } from "../../state/board/thunks";
import EntryDraftSheet from "../shoppingList/EntryDraftSheet";

export default function PinEditSheet({ pin, onClose }) {
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const showClaimSnackbar = useClaimSnackbar();
  const { t } = useTranslation();

  function handleDelete() {
    dispatch(deletePin({ id: pin.id }));
    if (pin.claimedRunId) {
      showClaimSnackbar("list.claim.deleted", pin);
      return;
    }
    showSnackbar({
      messageKey: "board.deleted",
      values: { text: pin.text },
      actionKey: "common.undo",
      onAction: () => dispatch(addPin(pin)),
    });
  }

  return (
    <EntryDraftSheet
      title={t("board.edit")}
      saveLabel={t("common.save")}
      original={pin}
      onSave={(changes) => dispatch(updatePin({ id: pin.id, ...changes }))}
      onDelete={handleDelete}
      onClose={onClose}
    />
  );
}
