import createFakeContacts from "./contacts";
import createFakeFileSharing from "./fileSharing";
import createFakeLinking from "./linking";
import createFakeLiveActivity from "./liveActivity";
import createFakeLocation from "./location";
import createFakeMedia from "./media";
import createFakeNotifications from "./notifications";
import createFakeSms from "./sms";
import createFakeStorage from "./storage";
import createFakeSystem from "./system";
import createFakeTokenStorage from "./tokenStorage";
import createSwitchableTransport from "./transport";

/** Creates stand-ins for every service in services/index.js except the native views. */
export default function createFakeServices({ transport, storage = createFakeStorage() }) {
  const system = createFakeSystem();
  return {
    storage,
    system,
    transport: createSwitchableTransport(transport, system),
    contacts: createFakeContacts(),
    fileSharing: createFakeFileSharing(),
    liveActivity: createFakeLiveActivity(),
    location: createFakeLocation(),
    media: createFakeMedia(),
    notifications: createFakeNotifications(),
    sms: createFakeSms(),
    linking: createFakeLinking(),
    tokenStorage: createFakeTokenStorage(storage),
  };
}
