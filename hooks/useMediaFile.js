import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../contexts/ServicesContext";
import { downloadMediaFile, selectDownloadStatus } from "../state/media/downloads";
import { selectMediaFile } from "../state/media/files";
import { getMediaFileName } from "../utils/mediaFiles";

/** Returns the local `uri` of a photo or video, which is null until it has been downloaded. */
export default function useMediaFile(id, kind) {
  const dispatch = useDispatch();
  const { media } = useServices();
  const file = useSelector((state) => selectMediaFile(state, { id, kind }));
  const downloadStatus = useSelector((state) => selectDownloadStatus(state, { id, kind }));
  const needsDownload = !file && !downloadStatus;

  useEffect(() => {
    if (needsDownload) {
      dispatch(downloadMediaFile({ id, kind }));
    }
  }, [dispatch, id, kind, needsDownload]);

  return {
    uri: file ? media.getFileUri(getMediaFileName(file)) : null,
    hasDownloadFailed: downloadStatus === "failed",
    retryDownload: () => dispatch(downloadMediaFile({ id, kind })),
  };
}
