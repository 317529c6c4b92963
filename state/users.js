import { selectIsSignedIn, selectUserId } from "./session";
import { selectEntity } from "./sync/selectors";

/** @returns {import("../api/schema").components["schemas"]["ProfileResponse"] | undefined} */
export const selectProfile = (state) => selectEntity(state, "profiles", selectUserId(state));

/** Selects the signed-in user or anyone whom they may see. */
export function selectUserById(state, userId) {
  if (userId === selectUserId(state)) {
    return selectProfile(state);
  }
  return selectEntity(state, "users", userId) ?? state.receiptArchive.collections.users[userId];
}

export function selectLanguage(state) {
  const profileLanguage = selectIsSignedIn(state) ? selectProfile(state)?.language : null;
  return profileLanguage ?? state.preferences.language ?? state.preferences.deviceLanguage;
}
