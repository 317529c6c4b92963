import { startNotificationEffects } from "./effects";
import incomingNotification from "./incoming";
import * as mutations from "./mutations";
import notificationPermission from "./permission";
import registrations from "./registration";

export default {
  mutations,
  accountReducers: { registrations },
  deviceReducers: { notificationPermission },
  transientReducers: { incomingNotification },
  startEffects: startNotificationEffects,
};
