import createObservableState from "./observableState";

export default function createFakeLinking() {
  const state = createObservableState({ initialUrl: null, openedUrls: [], unsupportedSchemes: [] });
  const incomingLink = createObservableState({ url: null });

  async function openUrl(url) {
    const { openedUrls, unsupportedSchemes } = state.getState();
    if (unsupportedSchemes.includes(url.split(":")[0])) {
      throw new Error(`no app handles ${url}`);
    }
    state.setState({ openedUrls: [...openedUrls, url] });
  }

  return {
    ...state,
    getInitialUrl: async () => state.getState().initialUrl,
    subscribeToUrls: (listener) => incomingLink.subscribe(({ url }) => listener(url)),
    openUrl,
    openSettings: () => openUrl("app-settings:"),
    simulateIncomingUrl: (url) => incomingLink.setState({ url }),
  };
}
