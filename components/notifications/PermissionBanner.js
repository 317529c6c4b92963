import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../contexts/ServicesContext";
import useTranslation from "../../hooks/useTranslation";
import {
  requestNotificationPermission,
  selectNotificationPermission,
} from "../../state/notifications/permission";
import Banner from "../common/Banner";

export default function PermissionBanner({ style }) {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { t } = useTranslation();
  const { status } = useSelector(selectNotificationPermission);
  const isDenied = status === "denied";

  if (!isDenied && status !== "undetermined") {
    return null;
  }

  return (
    <Banner
      icon="notifications-off-outline"
      message={t(`notifications.permission.${status}`)}
      actionLabel={t("notifications.permission.turnOn")}
      onAction={isDenied ? linking.openSettings : () => dispatch(requestNotificationPermission())}
      style={style}
    />
  );
}
