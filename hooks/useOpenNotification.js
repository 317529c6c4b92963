import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { markNotificationsRead } from "../state/notifications/mutations";
import { getNotificationRoute } from "../utils/notificationRoutes";

/** Returns a function that opens what a notification is about. A local one brings its `route`. */
export default function useOpenNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return function openNotification(notification) {
    if (notification.topic && !notification.read) {
      dispatch(markNotificationsRead({ ids: [notification.id] }));
    }
    const { name, params } = notification.route ?? getNotificationRoute(notification);
    navigation.navigate(name, params, { pop: name === "MainTabs" });
  };
}
