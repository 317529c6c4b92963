import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useDispatch, useStore } from "react-redux";

import { requestSync } from "../state/apiRequests";
import { markNotificationsRead } from "../state/notifications/mutations";
import { selectEntity } from "../state/sync/selectors";
import { getNotificationRoute } from "../utils/notificationRoutes";

/** Returns a function that opens what a notification is about. A local one brings its `route`. */
export default function useOpenNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStore();

  return useCallback(
    async (notification) => {
      const { name, params } = notification.route ?? getNotificationRoute(notification);
      // A push can announce a run that the cache lacks, which its screen would report as gone.
      if (params?.runId && !selectEntity(store.getState(), "runs", params.runId)) {
        await dispatch(requestSync());
      }
      if (notification.topic && !notification.read) {
        dispatch(markNotificationsRead({ ids: [notification.id] }));
      }
      navigation.navigate(name, params, { pop: name === "MainTabs" });
    },
    [dispatch, navigation, store],
  );
}
