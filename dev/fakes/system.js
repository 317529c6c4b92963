import { v4 as createUuid } from "uuid";

import createObservableState from "./observableState";

export default function createFakeSystem() {
  const state = createObservableState({
    // "online", "offline", or "stalled": connected, but no request is answered.
    network: "online",
    isForeground: true,
    isKeptAwake: false,
    languageCode: "en",
    clipboardText: "",
    sharedTexts: [],
    isSplashScreenVisible: true,
    appearance: "system",
    hasScreenReader: false,
  });
  const { getState, setState, subscribe } = state;
  const announcements = [];

  return {
    ...state,
    announcements,
    createId: () => createUuid(),
    getLanguageCode: () => getState().languageCode,
    isForeground: () => getState().isForeground,
    subscribeToForeground: (listener) => subscribe(({ isForeground }) => listener(isForeground)),
    subscribeToConnectivity(listener) {
      listener(getState().network !== "offline");
      return subscribe(({ network }) => listener(network !== "offline"));
    },
    copyText: async (clipboardText) => setState({ clipboardText }),
    readClipboardText: async () => getState().clipboardText,
    shareText: async (text) => setState({ sharedTexts: [...getState().sharedTexts, text] }),
    playTapHaptic: async () => {},
    playSuccessHaptic: async () => {},
    setKeepAwake: async (isKeptAwake) => setState({ isKeptAwake }),
    hideSplashScreen: () => setState({ isSplashScreenVisible: false }),
    setAppearance: (appearance) => setState({ appearance }),
    isScreenReaderEnabled: () => getState().hasScreenReader,
    announceMessage: (message) => announcements.push(message),
  };
}
