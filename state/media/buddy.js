import { createSelector } from "@reduxjs/toolkit";

import {
  fileSaved,
  filesRemoved,
  selectMediaFile,
  selectMediaFiles,
  uploadConfirmed,
} from "./files";
import { updateBuddy } from "./mutations";
import { DEFAULT_BUDDY_ID } from "../../config/buddies";
import { selectProfile } from "../users";

/** Selects the profile's buddy as `{kind, id}`, where `id` is a built-in's id or a media id. */
export const selectSavedBuddy = createSelector(
  [(state) => selectProfile(state)?.buddyKind, (state) => selectProfile(state)?.buddyUri],
  (kind, id) => (id ? { kind, id } : { kind: "builtin", id: DEFAULT_BUDDY_ID }),
);

function selectBuddyUploads(state) {
  return selectMediaFiles(state).filter(({ isBuddy, status }) => isBuddy && status !== "synced");
}

/** Selects the picked photo or video that the server has not accepted, if there is one. */
export const selectBuddyUpload = (state) => selectBuddyUploads(state).at(-1);

/** Selects the buddy to show: a pending upload, or else the saved buddy. */
export function selectBuddy(state) {
  const upload = selectBuddyUpload(state);
  return upload?.status === "pending" ? upload : selectSavedBuddy(state);
}

function replaceBuddy({ kind, id }) {
  return (dispatch, getState) => {
    const previousId = selectSavedBuddy(getState()).id;
    const previousFiles = selectMediaFiles(getState()).filter((file) => file.id === previousId);
    dispatch(updateBuddy({ buddyKind: kind, buddyUri: id }));
    dispatch(filesRemoved([...previousFiles, ...selectBuddyUploads(getState())]));
  };
}

export function chooseBuiltInBuddy(id) {
  return replaceBuddy({ kind: "builtin", id });
}

export function startBuddyEffects({ store: { dispatch, getState }, startListening }) {
  startListening({
    actionCreator: fileSaved,
    // A newly picked file supersedes one that is pending or was rejected.
    effect: () => dispatch(filesRemoved(selectBuddyUploads(getState()).slice(0, -1))),
  });
  startListening({
    actionCreator: uploadConfirmed,
    effect({ payload: file }) {
      if (selectMediaFile(getState(), file)?.isBuddy) {
        dispatch(replaceBuddy(file));
      }
    },
  });
}
