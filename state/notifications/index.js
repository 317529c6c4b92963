import { startNotificationEffects } from "./effects";
import incomingNotification from "./incoming";
import * as mutations from "./mutations";
import notificationPermission from "./permission";

export default {
  mutations,
  deviceReducers: { notificationPermission },
  transientReducers: { incomingNotification },
  startEffects: startNotificationEffects,
};
