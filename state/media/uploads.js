import { fileSaved, selectMediaFiles, uploadConfirmed, uploadRejected } from "./files";
import { ApiError } from "../../api/client";
import { putMediaFile } from "../../api/media";
import { getMediaFileName } from "../../utils/mediaFiles";
import { selectIsSignedIn } from "../session";
import { syncCompleted } from "../sync/actions";
import { createRetryLoop } from "../sync/retryLoop";

const RETRYABLE_STATUSES = [0, 401, 408, 429];

function isRejection(error) {
  return (
    error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
  );
}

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
      if (!isRejection(error)) {
        throw error;
      }
      dispatch(uploadRejected({ file, error: { code: error.code, details: error.details } }));
    }
    return true;
  }

  // A file that will be retried keeps its pending icon, so the error itself needs no handling.
  const loop = createRetryLoop({ runStep: uploadNextFile, onError: () => {} });
  loop.startLoop();
  startListening({ actionCreator: fileSaved, effect: loop.runAfterBackoff });
  startListening({ actionCreator: syncCompleted, effect: loop.runNow });
  return loop.stopLoop;
}
