import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from "@react-native-community/netinfo";
import * as Clipboard from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { AppState, Share } from "react-native";

// On iOS, NetInfo otherwise polls a Google URL every minute. The app reads only `isConnected`.
configureNetInfo({ reachabilityShouldRun: () => false });

/** Small capabilities of the operating system that need no permission. */
export default {
  createId: randomUUID,
  getLanguageCode: () => getLocales()[0].languageCode,
  isForeground: () => AppState.currentState !== "background",
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },
  subscribeToConnectivity: (listener) =>
    addNetworkListener(({ isConnected }) => listener(isConnected !== false)),
  copyText: (text) => Clipboard.setStringAsync(text),
  readClipboardText: () => Clipboard.getStringAsync(),
  shareText: (message) => Share.share({ message }),
  playTapHaptic: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playSuccessHaptic: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
