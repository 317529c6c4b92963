import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useSelector, useStore } from "react-redux";

import { markNotificationsRead } from "../state/notifications/mutations";
import { selectNotifications } from "../state/notifications/selectors";
import { selectIsForeground } from "../state/sync/connection";
import { isShownOnRoute } from "../utils/notificationRoutes";

/** Marks a notification as read once the user is on the screen that it is about. */
export default function useMarkShownNotificationsRead() {
  const navigation = useNavigation();
  const store = useStore();
  const isForeground = useSelector(selectIsForeground);
  // Depending on `read` instead would dispatch a rejected mutation in a loop.
  const newestId = useSelector((state) => selectNotifications(state)[0]?.id);

  const markShownRead = useEffectEvent(() => {
    const route = navigation.getCurrentRoute();
    const ids = selectNotifications(store.getState())
      .filter((notification) => !notification.read && isShownOnRoute(notification, route))
      .map(({ id }) => id);
    if (ids.length > 0) {
      store.dispatch(markNotificationsRead({ ids }));
    }
  });

  useEffect(() => {
    if (!isForeground || !newestId) {
      return undefined;
    }
    markShownRead();
    return navigation.addListener("state", () => markShownRead());
  }, [isForeground, navigation, newestId]);
}
