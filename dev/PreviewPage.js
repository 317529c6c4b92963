import { useState } from "react";
import { Provider } from "react-redux";

import AccountPanel from "./panels/AccountPanel";
import DevicePanel from "./panels/DevicePanel";
import InvitePanel from "./panels/InvitePanel";
import LocationPanel from "./panels/LocationPanel";
import LockScreenPanel from "./panels/LockScreenPanel";
import MediaPanel from "./panels/MediaPanel";
import NotificationPanel from "./panels/NotificationPanel";
import ServerMessagePanel from "./panels/ServerMessagePanel";

export default function PreviewPage() {
  const [device, setDevice] = useState(null);

  return (
    <div className="preview">
      <iframe
        title="Phone"
        src={window.location.href}
        onLoad={(event) => setDevice(event.target.contentWindow.totealong)}
      />
      {device && (
        <Provider store={device.store}>
          <aside>
            <AccountPanel device={device} />
            <DevicePanel device={device} />
            <ServerMessagePanel device={device} />
            <LocationPanel device={device} />
            <InvitePanel device={device} />
            <NotificationPanel device={device} />
            <LockScreenPanel device={device} />
            <MediaPanel device={device} />
          </aside>
        </Provider>
      )}
    </div>
  );
}
