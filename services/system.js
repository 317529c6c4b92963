import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from "@react-native-community/netinfo";
import * as Clipboard from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo, Appearance, AppState, Platform, Share } from "react-native";

// The first frame is empty until the cache and the fonts have loaded.
SplashScreen.preventAutoHideAsync();

// On iOS, NetInfo otherwise polls a Google URL every minute. The app reads only `isConnected`.
configureNetInfo({ reachabilityShouldRun: () => false });

let hasScreenReader = false;

function setHasScreenReader(isEnabled) {
  hasScreenReader = isEnabled;
}

AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
AccessibilityInfo.addEventListener("screenReaderChanged", setHasScreenReader);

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
  // Returns no promise: on iOS it never settles if the user picks an app and then cancels there.
  shareText(message) {
    Share.share({ message });
  },
  playTapHaptic: Platform.select({
    ios: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    // impactAsync drives the vibrator directly, which ignores the user's touch feedback setting.
    android: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
  }),
  playSuccessHaptic: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  hideSplashScreen: () => SplashScreen.hide(),
  /** Applies `appearance`, "system", "light" or "dark", to the system's dialogs and pickers. */
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
  isScreenReaderEnabled: () => hasScreenReader,
  // Without `queue`, VoiceOver cuts one announcement off with the next.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
