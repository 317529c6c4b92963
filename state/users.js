import { selectUserId } from "./session";
import { selectEntity } from "./sync/selectors";

/** @returns {import("../api/schema").components["schemas"]["ProfileResponse"] | undefined} */
export const selectProfile = (state) => selectEntity(state, "profiles", selectUserId(state));

/** Selects the signed-in user or anyone whom they may see. */
export const selectUserById = (state, userId) =>
  userId === selectUserId(state) ? selectProfile(state) : selectEntity(state, "users", userId);

export function selectLanguage(state) {
  const profileLanguage = state.session.isSignedIn ? selectProfile(state)?.language : null;
  return profileLanguage ?? state.preferences.language ?? state.preferences.deviceLanguage;
}
