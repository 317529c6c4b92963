import { createSelector } from "@reduxjs/toolkit";

import { selectSavedBuddy } from "./buddy";
import { downloadMediaFile, selectDownloadStatus } from "./downloads";
import { fileSaved, filesRemoved, selectMediaFile, selectMediaFiles } from "./files";
import { getMediaFileName } from "../../utils/mediaFiles";
import { matchChange } from "../listenerPredicates";
import { socketEventReceived, syncCompleted } from "../sync/actions";
import { selectEntities } from "../sync/selectors";

const MAX_UNUSED_FILE_COUNT = 30;

/** The files that must be available offline: item photos and the buddy. */
const selectRequiredFiles = createSelector(
  [(state) => selectEntities(state, "items"), selectSavedBuddy],
  (items, buddy) => [
    ...items
      .filter(({ photoId }) => photoId)
      .map(({ photoId }) => ({ id: photoId, kind: "photo" })),
    ...(buddy.kind === "builtin" ? [] : [{ id: buddy.id, kind: "photo" }, buddy]),
  ],
);

function downloadNextRequiredFile(_action, { dispatch, getState }) {
  const state = getState();
  const file = selectRequiredFiles(state).find(
    (candidate) =>
      !selectMediaFile(state, candidate) && selectDownloadStatus(state, candidate) !== "failed",
  );
  // While that file is loading this is a no-op, which keeps the downloads sequential.
  if (file) {
    dispatch(downloadMediaFile(file));
  }
}

function removeUnusedFiles(_action, { dispatch, getState }) {
  const requiredIds = new Set(selectRequiredFiles(getState()).map(({ id }) => id));
  const unusedFiles = selectMediaFiles(getState()).filter(
    ({ id, status }) => status !== "pending" && !requiredIds.has(id),
  );
  dispatch(filesRemoved(unusedFiles.slice(0, -MAX_UNUSED_FILE_COUNT)));
}

function deleteRemovedFiles(_action, { getOriginalState, getState, extra: { services } }) {
  selectMediaFiles(getOriginalState())
    .filter((file) => !selectMediaFile(getState(), file))
    .forEach((file) => services.media.deleteFile(getMediaFileName(file)));
}

/** Keeps the app's storage equal to the `mediaFiles` slice, so a sign-out empties it too. */
export function startOfflineFileEffects({ store, services, startListening }) {
  const missingFiles = selectMediaFiles(store.getState()).filter(
    (file) => !services.media.hasFile(getMediaFileName(file)),
  );
  store.dispatch(filesRemoved(missingFiles));

  startListening({
    predicate: (action, state, previousState) =>
      syncCompleted.match(action) ||
      socketEventReceived.match(action) ||
      state.mediaDownloads !== previousState.mediaDownloads,
    effect: downloadNextRequiredFile,
  });
  startListening({ actionCreator: fileSaved, effect: removeUnusedFiles });
  startListening({
    predicate: matchChange((state) => state.mediaFiles),
    effect: deleteRemovedFiles,
  });
}
