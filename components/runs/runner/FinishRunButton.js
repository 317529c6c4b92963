import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";

import UnresolvedItems from "./UnresolvedItems";
import { useCommitPriceDrafts } from "../../../contexts/PriceDraftContext";
import { useServices } from "../../../contexts/ServicesContext";
import { useShowSnackbar } from "../../../contexts/SnackbarContext";
import useConfirmation from "../../../hooks/useConfirmation";
import useTranslation from "../../../hooks/useTranslation";
import { finishRun } from "../../../state/runs/mutations";
import { selectRunItems } from "../../../state/runs/selectors";
import { isItemResolved } from "../../../utils/itemTotals";
import ConfirmSheet from "../../common/ConfirmSheet";
import PillButton from "../../common/PillButton";

/** Finishes the run and opens Settle. It asks first unless every item is resolved. */
export default function FinishRunButton({ runId, ...buttonProps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const commitPriceDrafts = useCommitPriceDrafts();
  const { t } = useTranslation();
  const items = useSelector((state) => selectRunItems(state, runId));
  const { requestConfirmation, sheetProps } = useConfirmation(handleFinish);
  const unresolvedItems = items.filter((item) => !isItemResolved(item));
  const returnedCount = unresolvedItems.filter((item) => !item.surprise).length;

  function handleFinish() {
    // A second tap arrives after Settle has taken the focus.
    if (navigation.isFocused()) {
      system.playSuccessHaptic();
      // A snackbar may still offer an Undo, which a finished run rejects.
      showSnackbar(null);
      dispatch(finishRun({ id: runId }));
      navigation.replace("Settle", { runId });
    }
  }

  function handlePress() {
    if (!commitPriceDrafts()) {
      showSnackbar({ messageKey: "shopping.finish.invalidPrice" });
    } else if (items.length > 0 && unresolvedItems.length === 0) {
      handleFinish();
    } else {
      requestConfirmation();
    }
  }

  return (
    <>
      <PillButton {...buttonProps} onPress={handlePress} />
      <ConfirmSheet
        {...sheetProps}
        emoji=":shopping-bags:"
        title={t("shopping.finish.title")}
        message={
          returnedCount > 0
            ? t("shopping.finish.unresolved", { count: returnedCount })
            : t("shopping.finish.message")
        }
        confirmLabel={t("shopping.finish.confirm")}
        cancelLabel={t("shopping.finish.cancel")}
      >
        {unresolvedItems.length > 0 && <UnresolvedItems items={unresolvedItems} />}
      </ConfirmSheet>
    </>
  );
}
