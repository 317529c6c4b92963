import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectUnreadNotificationIds } from "../../state/notifications/selectors";
import IconButton from "../common/IconButton";

export default function NotificationsButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const count = useSelector((state) => selectUnreadNotificationIds(state).length);

  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t("notifications.titleWithUnread", { count }) : t("notifications.title")}
      color="onSolid"
      hasIndicator={count > 0}
      onPress={() => navigation.navigate("NotificationList")}
    />
  );
}
