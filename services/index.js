import storage from "@react-native-async-storage/async-storage";
import { SafeAreaProvider } from "react-native-safe-area-context";

import contacts from "./contacts";
import DateTimePicker from "./DateTimePicker";
import fileSharing from "./fileSharing";
import linking from "./linking";
import liveActivity from "./liveActivity";
import location from "./location";
import media from "./media";
import notifications from "./notifications";
import sms from "./sms";
import StoreMap from "./StoreMap";
import system from "./system";
import tokenStorage from "./tokenStorage";
import transport from "./transport";
import VideoPlayer from "./VideoPlayer";

/** The device's capabilities and native views. Only the entry point imports this directory. */
export default {
  DateTimePicker,
  SafeAreaProvider,
  StoreMap,
  VideoPlayer,
  contacts,
  fileSharing,
  linking,
  liveActivity,
  location,
  media,
  notifications,
  sms,
  storage,
  system,
  tokenStorage,
  transport,
};
