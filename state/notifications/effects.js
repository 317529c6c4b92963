import { refreshNotificationPermission } from "./permission";
import { startRegistration } from "./registration";
import { putDevice } from "../../api/notifications";
import { ONGOING_NOTIFICATION_ID } from "../../config/liveActivity";
import { getTranslator } from "../../locales";
import { matchChange, matchChangeTo } from "../listenerPredicates";
import { isAccountRemoved, selectUserId } from "../session";
import { syncCompleted } from "../sync/actions";
import { selectIsForeground } from "../sync/connection";
import { selectLanguage } from "../users";

/** Android channels. The first four are the server's push kinds. */
const CHANNEL_IDS = ["runLive", "listAdded", "delivered", "nudge", ONGOING_NOTIFICATION_ID];

function startChannelEffects({ store, services, startListening }) {
  function configureChannels() {
    const t = getTranslator(selectLanguage(store.getState()));
    for (const id of CHANNEL_IDS) {
      const name = t(`notifications.channels.${id}`);
      services.notifications.configureChannel({
        id,
        name,
        isSilent: id === ONGOING_NOTIFICATION_ID,
      });
    }
  }

  configureChannels();
  startListening({ predicate: matchChange(selectLanguage), effect: configureChannels });
}

export function startNotificationEffects(context) {
  const { store, services, startListening } = context;
  const refreshPermission = () => store.dispatch(refreshNotificationPermission());

  startChannelEffects(context);
  // The token needs no permission, so pushes start as soon as the user allows them in Settings.
  startRegistration(context, {
    name: "device",
    buildRequest: putDevice,
    readTokens: services.notifications.getPushToken,
  });
  refreshPermission();
  startListening({ actionCreator: syncCompleted, effect: refreshPermission });
  startListening({ predicate: matchChangeTo(selectIsForeground, true), effect: refreshPermission });
  startListening({
    predicate: (action, _state, previousState) =>
      isAccountRemoved(action) && selectUserId(previousState) !== null,
    effect: () => services.notifications.dismissAllNotifications(),
  });
}
