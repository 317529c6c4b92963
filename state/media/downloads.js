import { createAsyncThunk, createReducer } from "@reduxjs/toolkit";

import { fileSaved, selectMediaFile } from "./files";
import { getMediaFile } from "../../api/media";
import { getMediaFileName } from "../../utils/mediaFiles";
import { fetchAccountData } from "../apiRequests";
import { selectIsSignedIn } from "../session";
import { syncCompleted } from "../sync/actions";

/** @returns {"loading" | "failed" | undefined} */
export const selectDownloadStatus = (state, file) => state.mediaDownloads[getMediaFileName(file)];

/** Copies `{id, kind}` from the server into the app's storage, unless it is already there. */
export const downloadMediaFile = createAsyncThunk(
  "mediaDownloads/download",
  async (file, { dispatch, extra: { services } }) => {
    const data = await dispatch(fetchAccountData(getMediaFile(file)));
    if (data) {
      services.media.writeFile(getMediaFileName(file), new Uint8Array(data));
      dispatch(fileSaved({ ...file, status: "synced" }));
    }
  },
  {
    condition: (file, { getState }) =>
      selectIsSignedIn(getState()) &&
      !selectMediaFile(getState(), file) &&
      selectDownloadStatus(getState(), file) !== "loading",
  },
);

export default createReducer({}, (builder) =>
  builder
    .addCase(downloadMediaFile.pending, (state, { meta }) => {
      state[getMediaFileName(meta.arg)] = "loading";
    })
    .addCase(downloadMediaFile.rejected, (state, { meta }) => {
      state[getMediaFileName(meta.arg)] = "failed";
    })
    .addCase(downloadMediaFile.fulfilled, (state, { meta }) => {
      delete state[getMediaFileName(meta.arg)];
    })
    // The server requests a sync when an attached photo finishes uploading, so failures retry then.
    .addCase(syncCompleted, (state) =>
      Object.fromEntries(Object.entries(state).filter(([, status]) => status !== "failed")),
    ),
);
