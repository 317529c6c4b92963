import { useEffect, useEffectEvent } from "react";

import { useServices } from "../../../contexts/ServicesContext";
import { useShowSnackbar } from "../../../contexts/SnackbarContext";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import IconButton from "../../common/IconButton";

/** Marks a row whose item has a deferred change, and announces it since it may be out of view. */
export default function ItemChangeButton({ itemText, requesterId, onPress, onOpenOptions }) {
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const { firstName } = useUserName(requesterId);

  const announceChange = useEffectEvent(() => {
    system.playSuccessHaptic();
    showSnackbar({
      messageKey: "items.changed",
      values: { name: firstName, text: itemText },
      actionKey: "shopping.checklist.show",
      onAction: onOpenOptions,
    });
  });

  useEffect(() => {
    announceChange();
  }, []);

  return (
    <IconButton
      icon="chatbubble-ellipses"
      color="accent"
      label={t("items.showChange", { text: itemText })}
      onPress={onPress}
    />
  );
}
