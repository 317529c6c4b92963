import { useDispatch, useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectFriends } from "../../state/circles/selectors";
import {
  permissionOffered,
  requestNotificationPermission,
  selectNotificationPermission,
} from "../../state/notifications/permission";
import ConfirmSheet from "../common/ConfirmSheet";

/** Explains notifications once, when the user first has a friend to hear from. */
export default function PermissionPrompt() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { status, hasBeenOffered } = useSelector(selectNotificationPermission);
  const hasFriends = useSelector((state) => selectFriends(state).length > 0);

  return (
    <ConfirmSheet
      isVisible={hasFriends && status === "undetermined" && !hasBeenOffered}
      emoji=":bell:"
      title={t("notifications.prompt.title")}
      message={t("notifications.prompt.message")}
      confirmLabel={t("notifications.prompt.confirm")}
      cancelLabel={t("common.notNow")}
      onConfirm={() => dispatch(requestNotificationPermission())}
      onClose={() => dispatch(permissionOffered())}
    />
  );
}
