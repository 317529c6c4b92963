import { useEffect, useEffectEvent } from "react";

import IncomingNotificationBanner from "./IncomingNotificationBanner";
import PermissionPrompt from "./PermissionPrompt";
import { useServices } from "../../contexts/ServicesContext";
import useOpenNotification from "../../hooks/useOpenNotification";
import { parseRunUrl } from "../../utils/runLinks";

/** Opens what a tapped notification or Live Activity is about, and shows the app-wide overlays. */
export default function NotificationHost() {
  const { linking, notifications } = useServices();
  const openNotification = useOpenNotification();

  const handleUrl = useEffectEvent((url) => {
    const runId = parseRunUrl(url);
    if (runId) {
      openNotification({ route: { name: "Run", params: { runId } } });
    }
  });

  useEffect(
    () => notifications.subscribeToTaps(openNotification),
    [notifications, openNotification],
  );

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
