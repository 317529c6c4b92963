import { refreshNotificationPermission } from "./permission";
import { startRegistration } from "./registration";
import { putDevice } from "../../api/notifications";
import { ONGOING_NOTIFICATION_ID } from "../../config/liveActivity";
import { getTranslator } from "../../locales";
import { isAccountRemoved, selectUserId } from "../session";
import { syncCompleted } from "../sync/actions";
import { selectIsForeground } from "../sync/connection";
import { selectLanguage } from "../users";

/** Android channels. The first four are the server's push kinds. */
const CHANNEL_IDS = ["runLive", "listAdded", "delivered", "nudge", ONGOING_NOTIFICATION_ID];

function startChannelEffects({ store, services, startListening }) {
  let channelLanguage = null;

  function configureChannels() {
    channelLanguage = selectLanguage(store.getState());
    const t = getTranslator(channelLanguage);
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
  startListening({
    predicate: (_action, state) => selectLanguage(state) !== channelLanguage,
    effect: configureChannels,
  });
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
  startListening({
    predicate: (action, state, previousState) =>
      syncCompleted.match(action) ||
      (selectIsForeground(state) && !selectIsForeground(previousState)),
    effect: refreshPermission,
  });
  startListening({
    predicate: (action, _state, previousState) =>
      isAccountRemoved(action) && selectUserId(previousState) !== null,
    effect: () => services.notifications.dismissAllNotifications(),
  });
}
