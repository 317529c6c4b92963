import { useSelector } from "react-redux";

import StateSelect from "./StateSelect";
import useServerMessages from "./useServerMessages";
import useServiceState from "./useServiceState";
import { selectUserId } from "../../state/session";

export default function NotificationPanel({ device }) {
  const { notifications } = device.services;
  const { presentedNotifications } = useServiceState(notifications);
  const userId = useSelector(selectUserId);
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
        onChange={device.simulateSettingsVisit}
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
