import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// While the app is open it shows its own banner for a push, so only local notifications appear.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isLocal = request.trigger?.type !== "push";
    const isAlert = isLocal && !request.content.sticky;
    return {
      shouldShowBanner: isAlert,
      shouldShowList: isLocal,
      shouldPlaySound: isAlert,
      shouldSetBadge: false,
    };
  },
});

/** Android 13 reports "denied" before the first request, so `canAskAgain` decides instead. */
function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

export default {
  getPermission: () => Notifications.getPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => Notifications.requestPermissionsAsync().then(getPermissionStatus),

  async getPushToken() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS, token: data };
  },

  async configureChannel({ id, name, isSilent }) {
    if (Platform.OS === "android") {
      const { HIGH, DEFAULT } = Notifications.AndroidImportance;
      // Android hides LOW channels from the Lock Screen, so isSilent uses DEFAULT without sound.
      const options = isSilent
        ? { importance: DEFAULT, sound: null, enableVibrate: false, showBadge: false }
        : { importance: HIGH };
      await Notifications.setNotificationChannelAsync(id, { name, ...options });
    }
  },

  /** Shows a notification now. A tap opens `route`, `{name, params}`. Reusing `id` replaces it. */
  presentNotification: ({ id, title, body, route }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route } },
      trigger: { channelId: "nudge" },
    }),

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener` with the data of each tapped notification, including one that opened the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};
