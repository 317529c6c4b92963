import { createSlice } from "@reduxjs/toolkit";

import { getMediaFileName } from "../../utils/mediaFiles";

/**
 * @typedef {object} MediaFile A file in the app's storage.
 * @property {string} id
 * @property {"photo"|"video"} kind
 * @property {"pending"|"rejected"|"synced"} status Whether the server has it too.
 * @property {{code: string, details: object}} [error] Why the server rejected it.
 * @property {boolean} [isBuddy] It becomes the run buddy once the server accepts it.
 */

function updateFile(state, file, fields) {
  // The file may have been removed while its upload was in flight.
  const storedFile = state.byName[getMediaFileName(file)];
  if (storedFile) {
    Object.assign(storedFile, fields);
  }
}

const filesSlice = createSlice({
  name: "mediaFiles",
  // Keys are in insertion order, oldest first.
  initialState: { byName: {} },
  reducers: {
    fileSaved(state, { payload: file }) {
      state.byName[getMediaFileName(file)] = file;
    },
    uploadConfirmed: (state, { payload: file }) => updateFile(state, file, { status: "synced" }),
    uploadRejected: (state, { payload: { file, error } }) =>
      updateFile(state, file, { status: "rejected", error }),
    filesRemoved(state, { payload: files }) {
      files.forEach((file) => delete state.byName[getMediaFileName(file)]);
    },
  },
});

export const { fileSaved, uploadConfirmed, uploadRejected, filesRemoved } = filesSlice.actions;

/** @returns {MediaFile[]} */
export const selectMediaFiles = (state) => Object.values(state.mediaFiles.byName);

/** @returns {MediaFile | undefined} */
export const selectMediaFile = (state, file) => state.mediaFiles.byName[getMediaFileName(file)];

export default filesSlice.reducer;
