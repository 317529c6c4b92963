import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import ConfirmSheet from "./ConfirmSheet";
import useTranslation from "../../hooks/useTranslation";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Asks before a back button or gesture discards typed text. After saving, leave the screen with
 * `popTo` or `replace`, which pass through.
 */
export default function DiscardGuard({ hasUnsavedText, onDiscard }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function handleConfirm() {
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={Boolean(blockedAction)}
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={handleConfirm}
      onClose={() => setBlockedAction(null)}
    />
  );
}
