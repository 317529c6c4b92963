import { restartApp, simulateSettingsVisit } from "./appLifecycle";
import previewFontScale from "./fontScale";
import { signInWithoutCode } from "./testLogin";
import navigationRef from "../navigation/navigationRef";
import { sendApiRequest } from "../state/apiRequests";
import { appearanceSelected, languageSelected } from "../state/preferences";
import { getRuntime } from "../state/runtime";
import { socketEventReceived } from "../state/sync/actions";
import { selectEntities } from "../state/sync/selectors";

/** Creates `window.totealong`, which the preview's panels and the browser tests use. */
export default function createDeviceControls(services) {
  const { store, ready, syncEngine } = getRuntime(services);
  return {
    services,
    store,
    navigation: navigationRef,
    requestSync: syncEngine.requestSync,
    signIn: (account) => ready.then(() => store.dispatch(signInWithoutCode(account))),
    sendRequest: (request) => store.dispatch(sendApiRequest(request)),
    /** Switches the language without a request, so that it also works in an offline screenshot. */
    previewLanguage(language) {
      const profiles = Object.values(store.getState().confirmed.profiles.byId);
      const updated = { profiles: profiles.map((profile) => ({ ...profile, language })) };
      store.dispatch(languageSelected(language));
      store.dispatch(socketEventReceived({ event: "profile:update", changes: { updated } }));
    },
    previewAppearance: (appearance) => store.dispatch(appearanceSelected(appearance)),
    previewFontScale,
    restartApp: () => restartApp(services),
    simulateSettingsVisit: () => simulateSettingsVisit(services),
    listEntities: (collectionName) => selectEntities(store.getState(), collectionName),
  };
}
