import { isAnyOf } from "@reduxjs/toolkit";

import { refreshNotificationPermission } from "./permission";
import { putDevice } from "../../api/notifications";
import { getTranslator } from "../../locales";
import { selectUserId, sessionEnded, sessionReplaced, sessionStarted } from "../session";
import { syncCompleted } from "../sync/actions";
import { selectIsForeground } from "../sync/connection";
import { selectLanguage } from "../users";

/** Android channels. The first four are the server's push kinds. */
const CHANNEL_IDS = ["runLive", "listAdded", "delivered", "nudge", "activeRun"];

function startChannelEffects({ store, services, startListening }) {
  function configureChannels() {
    const t = getTranslator(selectLanguage(store.getState()));
    for (const id of CHANNEL_IDS) {
      const name = t(`notifications.channels.${id}`);
      services.notifications.configureChannel({ id, name, isQuiet: id === "activeRun" });
    }
  }

  configureChannels();
  startListening({
    predicate: (_action, state, previousState) =>
      selectLanguage(state) !== selectLanguage(previousState),
    effect: configureChannels,
  });
}

/** The token needs no permission, so pushes start as soon as the user allows them in Settings. */
function startDeviceRegistration({ api, services, startListening }) {
  let registeredToken = null;

  async function registerDevice() {
    const device = await services.notifications.getPushToken();
    if (device.token !== registeredToken) {
      await api.sendRequest(putDevice(device));
      registeredToken = device.token;
    }
  }

  startListening({ actionCreator: sessionStarted, effect: () => (registeredToken = null) });
  startListening({
    actionCreator: syncCompleted,
    // Either step fails without a connection, and the next sync tries again.
    effect: () => registerDevice().catch(() => {}),
  });
}

export function startNotificationEffects(context) {
  const { store, services, startListening } = context;
  const refreshPermission = () => store.dispatch(refreshNotificationPermission());

  startChannelEffects(context);
  startDeviceRegistration(context);
  refreshPermission();
  startListening({
    predicate: (action, state, previousState) =>
      syncCompleted.match(action) ||
      (selectIsForeground(state) && !selectIsForeground(previousState)),
    effect: refreshPermission,
  });
  startListening({
    predicate: (action, _state, previousState) =>
      isAnyOf(sessionEnded, sessionReplaced)(action) && selectUserId(previousState) !== null,
    effect: () => services.notifications.dismissAllNotifications(),
  });
}
