import NotificationListScreen from "../../screens/NotificationListScreen";
import NotificationSettingsScreen from "../../screens/NotificationSettingsScreen";

export default {
  NotificationList: { component: NotificationListScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
};
