import { useDispatch } from "react-redux";

import ConfirmSheet from "./ConfirmSheet";
import useAsyncAction from "../../hooks/useAsyncAction";
import { sendRequestAndSync } from "../../state/apiRequests";

/** A ConfirmSheet that sends `request`, and stays open with the reason if that fails. */
export default function ApiConfirmSheet({ request, onClose, onSuccess, ...sheetProps }) {
  const dispatch = useDispatch();

  const { runAction, isRunning, errorMessage, clearError } = useAsyncAction(async () => {
    await dispatch(sendRequestAndSync(request));
    onClose();
    onSuccess?.();
  });

  function handleClose() {
    clearError();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={isRunning}
      errorMessage={errorMessage}
      onConfirm={runAction}
      onClose={handleClose}
    />
  );
}
