import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import ConfirmSheet from "./ConfirmSheet";
import useConfirmation from "../../hooks/useConfirmation";
import useTranslation from "../../hooks/useTranslation";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Asks before a back button or gesture discards typed text. After saving, leave the screen with
 * `popTo` or `replace`, which pass through.
 */
export default function DiscardGuard({ hasUnsavedText, onDiscard }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const blockedActionRef = useRef(null);
  const { requestConfirmation, sheetProps } = useConfirmation(() => {
    onDiscard?.();
    navigation.dispatch(blockedActionRef.current);
  });

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      blockedActionRef.current = action;
      requestConfirmation();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
    />
  );
}
