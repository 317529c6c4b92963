import { createSelector } from "@reduxjs/toolkit";

import { DEFAULT_BUDDY_ID } from "../../config/buddies";
import { buildLiveActivityProps } from "../../utils/liveActivityProps";
import { selectBuddy } from "../media/buddy";
import { selectMediaFile } from "../media/files";
import { selectOwnActiveRun, selectRunItems, selectRunRequests } from "../runs/selectors";
import { selectIsSignedIn } from "../session";
import { selectCollection } from "../sync/selectors";
import { selectLanguage } from "../users";

const selectShownRun = (state) => (selectIsSignedIn(state) ? selectOwnActiveRun(state) : undefined);

/** Selects what the Lock Screen shows, or null when the user has no active run. */
export const selectLiveActivityProps = createSelector(
  [
    selectShownRun,
    (state) => selectRunRequests(state, selectShownRun(state)?.id),
    (state) => selectRunItems(state, selectShownRun(state)?.id),
    (state) => selectCollection(state, "users"),
    selectLanguage,
  ],
  (run, requests, items, usersById, language) =>
    run ? buildLiveActivityProps({ run, requests, items, usersById, language }) : null,
);

/** Selects a built-in's id, or the media id of a photo or still frame that is on the device. */
export function selectBuddyImageId(state) {
  const { id, kind } = selectBuddy(state);
  const hasImage = kind === "builtin" || selectMediaFile(state, { id, kind: "photo" });
  return hasImage ? id : DEFAULT_BUDDY_ID;
}
