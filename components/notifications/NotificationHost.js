import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "react-redux";

import IncomingNotificationBanner from "./IncomingNotificationBanner";
import PermissionPrompt from "./PermissionPrompt";
import { ACTIVE_RUN_URL } from "../../config/liveActivity";
import { useServices } from "../../contexts/ServicesContext";
import useMarkShownNotificationsRead from "../../hooks/useMarkShownNotificationsRead";
import useOpenNotification from "../../hooks/useOpenNotification";
import { requestSync } from "../../state/apiRequests";
import { selectOwnActiveRun, selectRunById } from "../../state/runs/selectors";

/** Opens what a tapped notification or Live Activity is about, and shows the app-wide overlays. */
export default function NotificationHost() {
  const navigation = useNavigation();
  const store = useStore();
  const { linking, notifications } = useServices();
  const openNotification = useOpenNotification();
  useMarkShownNotificationsRead();

  const handleUrl = useEffectEvent(async (url) => {
    if (url !== ACTIVE_RUN_URL) {
      return;
    }
    // The server may have started a scheduled run since the last sync.
    if (!selectOwnActiveRun(store.getState())) {
      await store.dispatch(requestSync());
    }
    const run = selectOwnActiveRun(store.getState());
    if (run) {
      navigation.navigate("Run", { runId: run.id });
    }
  });

  const handleTap = useEffectEvent(async (data) => {
    // A push can refer to an uncached run, which its screen would report as unavailable.
    if (data.target?.runId && !selectRunById(store.getState(), data.target.runId)) {
      await store.dispatch(requestSync());
    }
    if (data.url) {
      handleUrl(data.url);
    } else if (data.route || data.topic) {
      openNotification(data);
    }
  });

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);

  useEffect(() => {
    linking.getInitialUrl().then((url) => handleUrl(url));
    return linking.subscribeToUrls((url) => handleUrl(url));
  }, [linking]);

  return (
    <>
      <IncomingNotificationBanner />
      <PermissionPrompt />
    </>
  );
}
