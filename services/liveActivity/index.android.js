import * as Notifications from "expo-notifications";

import { ACTIVE_RUN_URL, ONGOING_NOTIFICATION_ID } from "../../config/liveActivity";

/** The active run as a silent ongoing notification, which has no image and no token of its own. */
export default {
  canShowBuddy: () => false,
  saveBuddyImage: async () => "",
  subscribeToTokens: () => () => {},

  showActivity: (props, { etaText }) =>
    Notifications.scheduleNotificationAsync({
      identifier: ONGOING_NOTIFICATION_ID,
      content: {
        title: [props.headline, props.countText].filter(Boolean).join(" · "),
        subtitle: etaText,
        body: [props.newItemsText, props.caption, props.cartText].filter(Boolean).join("\n"),
        data: { url: ACTIVE_RUN_URL },
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: ONGOING_NOTIFICATION_ID },
    }),

  endActivity: () => Notifications.dismissNotificationAsync(ONGOING_NOTIFICATION_ID),
};
