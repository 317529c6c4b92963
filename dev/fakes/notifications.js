import { v4 as createUuid } from "uuid";

import createObservableState from "./observableState";

export default function createFakeNotifications() {
  const state = createObservableState({
    // "granted", "undetermined" or "denied".
    permission: "granted",
    pushToken: createUuid(),
    channelsById: {},
    presentedNotifications: [],
  });
  const { getState, setState } = state;
  let tapListener = null;
  let launchData = null;

  function listOtherNotifications(id) {
    return getState().presentedNotifications.filter((notification) => notification.id !== id);
  }

  return {
    ...state,
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === "undetermined") {
        setState({ permission: "granted" });
      }
      return getState().permission;
    },
    getPushToken: async () => ({ platform: "ios", token: getState().pushToken }),
    configureChannel: async (channel) =>
      setState({ channelsById: { ...getState().channelsById, [channel.id]: channel } }),
    async presentNotification({ id = createUuid(), ...content }) {
      if (getState().permission === "granted") {
        setState({ presentedNotifications: [...listOtherNotifications(id), { id, ...content }] });
      }
    },
    dismissNotification: async (id) =>
      setState({ presentedNotifications: listOtherNotifications(id) }),
    dismissAllNotifications: async () => setState({ presentedNotifications: [] }),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchData) {
        listener(launchData);
        launchData = null;
      }
      return () => (tapListener = null);
    },
    /** Simulates a tap on a notification with `data`. Before the app mounts, it is a cold start. */
    tapNotification(data) {
      if (tapListener) {
        tapListener(data);
      } else {
        launchData = data;
      }
    },
  };
}
