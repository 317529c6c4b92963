import { fileSaved, selectMediaFiles, uploadConfirmed, uploadRejected } from "./files";
import { isRejection } from "../../api/client";
import { putMediaFile } from "../../api/media";
import { getMediaFileName } from "../../utils/mediaFiles";
import { selectIsSignedIn } from "../session";
import { syncCompleted } from "../sync/actions";
import { createRetryLoop } from "../sync/retryLoop";

/** Uploads pending files one at a time, apart from the mutation queue. Returns a stop function. */
export function startUploads({ store: { dispatch, getState }, api, services, startListening }) {
  async function uploadNextFile() {
    const file = selectMediaFiles(getState()).find(({ status }) => status === "pending");
    if (!file || !selectIsSignedIn(getState())) {
      return false;
    }
    try {
      const formPart = services.media.createFormPart(getMediaFileName(file));
      await api.sendRequest(putMediaFile(file, formPart));
      dispatch(uploadConfirmed(file));
    } catch (error) {
      if (error.code === "networkError") {
        throw error;
      }
      // Backoff would send a failing server the whole file every few seconds; the next sync retries.
      if (!isRejection(error)) {
        return false;
      }
      dispatch(uploadRejected({ file, error: { code: error.code, details: error.details } }));
    }
    return true;
  }

  const loop = createRetryLoop({ runStep: uploadNextFile });
  startListening({ actionCreator: fileSaved, effect: loop.runAfterBackoff });
  startListening({ actionCreator: syncCompleted, effect: loop.runNow });
  return loop.stopLoop;
}
