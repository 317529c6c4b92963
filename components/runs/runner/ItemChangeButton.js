import { useEffect, useEffectEvent } from "react";

import { useServices } from "../../../contexts/ServicesContext";
import { useShowSnackbar } from "../../../contexts/SnackbarContext";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import IconButton from "../../common/IconButton";

const EDIT_NOTICE = {
  icon: "chatbubble-ellipses",
  messageKey: "items.changed",
  labelKey: "items.showChange",
};
// A photo is uploaded after its item, so it arrives as a change even if both were sent together.
const PHOTO_NOTICE = {
  icon: "image",
  messageKey: "items.photoReceived",
  labelKey: "items.showPhoto",
};

/** Marks a row whose item has a deferred change, and announces it since it may be out of view. */
export default function ItemChangeButton({
  itemText,
  requesterId,
  isPhotoAddition,
  onPress,
  onOpenOptions,
}) {
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const { firstName } = useUserName(requesterId);
  const { icon, messageKey, labelKey } = isPhotoAddition ? PHOTO_NOTICE : EDIT_NOTICE;

  const announceChange = useEffectEvent(() => {
    system.playSuccessHaptic();
    showSnackbar({
      messageKey,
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
      icon={icon}
      color="accent"
      label={t(labelKey, { text: itemText })}
      onPress={onPress}
    />
  );
}
