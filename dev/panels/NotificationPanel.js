import { useSyncExternalStore } from "react";

import StateSelect from "./StateSelect";
import useServerMessages from "./useServerMessages";
import { selectUserId } from "../../state/session";

export default function NotificationPanel({ device }) {
  const { store, services } = device;
  const { notifications } = services;
  const { presentedNotifications } = useSyncExternalStore(
    notifications.subscribe,
    notifications.getState,
  );
  const userId = useSyncExternalStore(store.subscribe, () => selectUserId(store.getState()));
  const pushes = useServerMessages(device)
    .pushNotifications.filter((push) => push.userId === userId)
    .map(({ payload }) => payload);

  return (
    <section>
      <h2>Notifications</h2>
      <StateSelect
        label="Permission"
        service={notifications}
        name="permission"
        options={["granted", "undetermined", "denied"]}
      />
      {[...pushes.slice(-3), ...presentedNotifications.slice(-3)].map((notification) => (
        <div key={notification.id}>
          <b>{notification.title}</b> {notification.body}{" "}
          <button onClick={() => notifications.tapNotification(notification)}>Tap</button>
        </div>
      ))}
    </section>
  );
}
