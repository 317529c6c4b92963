import { useNavigation } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { useDispatch, useSelector } from "react-redux";

import NotificationAvatar from "./NotificationAvatar";
import useOpenNotification from "../../hooks/useOpenNotification";
import useTranslation from "../../hooks/useTranslation";
import {
  incomingNotificationDismissed,
  selectIncomingNotification,
} from "../../state/notifications/incoming";
import { isShownOnRoute } from "../../utils/notificationRoutes";
import SlideInBanner from "../common/SlideInBanner";

export default function IncomingNotificationBanner() {
  const dispatch = useDispatch();
  const { language } = useTranslation();
  const notification = useSelector(selectIncomingNotification);
  const openNotification = useOpenNotification();
  const navigation = useNavigation();
  const isRedundant = useSyncExternalStore(
    (onChange) => navigation.addListener("state", onChange),
    () => Boolean(notification) && isShownOnRoute(notification, navigation.getCurrentRoute()),
  );

  useEffect(() => {
    if (isRedundant) {
      dispatch(incomingNotificationDismissed());
    }
  }, [dispatch, isRedundant]);

  function handleDismiss() {
    dispatch(incomingNotificationDismissed());
  }

  function handlePress() {
    handleDismiss();
    openNotification(notification);
  }

  if (!notification || isRedundant) {
    return null;
  }

  return (
    <SlideInBanner
      key={notification.id}
      {...notification.translations[language]}
      leading={<NotificationAvatar notification={notification} />}
      onPress={handlePress}
      onDismiss={handleDismiss}
    />
  );
}
