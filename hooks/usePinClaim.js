import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { claimPin } from "../state/board/thunks";
import { removeItem } from "../state/runs/mutations";

/** Returns a function that adds a pin to the user's run `runId`, and offers Undo. */
export default function usePinClaim(runId) {
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const { system } = useServices();

  return useCallback(
    (pin) => {
      const itemId = dispatch(claimPin({ pinId: pin.id, runId }));
      if (itemId) {
        system.playSuccessHaptic();
        showSnackbar({
          messageKey: "board.claimed",
          values: { text: pin.text },
          actionKey: "common.undo",
          onAction: () => dispatch(removeItem({ id: itemId })),
        });
      }
    },
    [dispatch, runId, showSnackbar, system],
  );
}
