import { shallowEqual } from "react-redux";

import { createActivityPresenter } from "./presenter";
import { selectBuddyImageId, selectLiveActivityProps } from "./selectors";
import { putLiveActivityRegistration } from "../../api/notifications";
import { selectNotificationPermission } from "../notifications/permission";
import { selectRegisteredTokens, startRegistration } from "../notifications/registration";
import { selectIsSignedIn } from "../session";
import { syncCompleted } from "../sync/actions";
import { selectIsForeground } from "../sync/connection";

const REGISTRATION_NAME = "liveActivity";
const EMPTY_REGISTRATION = { startToken: null, updateToken: null, buddyUri: "" };

function selectPresentationInputs(state) {
  const props = selectLiveActivityProps(state);
  return {
    buddyImageId: selectBuddyImageId(state),
    ...props,
    // Either can allow an activity that could not be shown before.
    isForeground: props && selectIsForeground(state),
    permission: props && selectNotificationPermission(state).status,
  };
}

export function startLiveActivityEffects(context) {
  const { store, services, startListening } = context;
  let registration =
    selectRegisteredTokens(store.getState(), REGISTRATION_NAME) ?? EMPTY_REGISTRATION;
  const sendRegistration = startRegistration(context, {
    name: REGISTRATION_NAME,
    buildRequest: putLiveActivityRegistration,
    readTokens: () => (registration.startToken || registration.updateToken ? registration : null),
  });

  function updateRegistration(fields) {
    registration = { ...registration, ...fields };
    sendRegistration();
  }

  const presentActivity = createActivityPresenter(context, (buddyUri) =>
    updateRegistration({ buddyUri }),
  );

  // The server may have started an activity for a run that the cache lacks, so without a cached run
  // a leftover activity is ended only after a sync.
  if (selectLiveActivityProps(store.getState()) || !selectIsSignedIn(store.getState())) {
    presentActivity();
  }
  let presentedInputs = selectPresentationInputs(store.getState());
  startListening({
    predicate: (action, state) =>
      (syncCompleted.match(action) && !selectLiveActivityProps(state)) ||
      !shallowEqual(presentedInputs, selectPresentationInputs(state)),
    effect() {
      presentedInputs = selectPresentationInputs(store.getState());
      presentActivity();
    },
  });
  return services.liveActivity.subscribeToTokens(updateRegistration);
}
