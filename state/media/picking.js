import { fileSaved } from "./files";
import { findAssetError, getMediaFileName } from "../../utils/mediaFiles";

/** Has the `code` and `details` of an ApiError, so that it is translated the same way. */
class PickerError extends Error {
  constructor({ code, details }) {
    super(`media could not be picked: ${code}`);
    this.code = code;
    this.details = details;
  }
}

/**
 * Opens the picker, copies its result into the app's storage and queues the upload. Resolves with
 * the new media id, or with null when the user cancels.
 */
export function pickMedia({ kind, source = "library", isBuddy = false }) {
  return async (dispatch, _getState, { services: { media, system } }) => {
    function throwUnreadableError() {
      throw new PickerError({ code: `${kind}Unreadable` });
    }

    if (source === "camera" && !(await media.requestCameraPermission())) {
      throw new PickerError({ code: "cameraDenied" });
    }
    const isSquare = isBuddy && kind === "photo";
    const asset = await media.pickAsset({ kind, source, isSquare }).catch(throwUnreadableError);
    if (!asset) {
      return null;
    }
    const assetError = findAssetError(asset);
    if (assetError) {
      throw new PickerError(assetError);
    }
    const file = { id: system.createId(), kind, isBuddy, status: "pending" };
    await media.saveAsset(getMediaFileName(file), asset).catch(throwUnreadableError);
    dispatch(fileSaved(file));
    return file.id;
  };
}
