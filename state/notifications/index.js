import { startNotificationEffects } from "./effects";
import incomingReducer from "./incoming";
import * as mutations from "./mutations";
import permissionReducer from "./permission";
import registrationsReducer from "./registration";

export default {
  mutations,
  accountReducers: { registrations: registrationsReducer },
  deviceReducers: { notificationPermission: permissionReducer },
  transientReducers: { incomingNotification: incomingReducer },
  startEffects: startNotificationEffects,
};
