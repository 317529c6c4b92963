import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import NotificationAvatar from "./NotificationAvatar";
import SlideInBanner from "./SlideInBanner";
import useOpenNotification from "../../hooks/useOpenNotification";
import useTranslation from "../../hooks/useTranslation";
import {
  incomingNotificationDismissed,
  selectIncomingNotification,
} from "../../state/notifications/incoming";

export default function IncomingNotificationBanner() {
  const dispatch = useDispatch();
  const { language } = useTranslation();
  const notification = useSelector(selectIncomingNotification);
  const openNotification = useOpenNotification();
  const route = useNavigation().getCurrentRoute();
  // The run's screen shows its own changes, and the banner would cover its totals.
  const isRedundant = route?.name === "Run" && route.params.runId === notification?.target.runId;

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
