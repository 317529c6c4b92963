import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { MAX_VIDEO_SECONDS, PHOTO_EDGE_PIXELS } from "../config/media";

const PICKER_OPTIONS = {
  photo: { mediaTypes: "images" },
  // On iOS, editing is the trimmer, which enforces videoMaxDuration.
  video: {
    mediaTypes: "videos",
    allowsEditing: true,
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // The default preset reads the full-size original, which needs access to the whole library.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
  },
};

const mediaDirectory = new Directory(Paths.document, "media");

function prepareFile(fileName) {
  mediaDirectory.create({ idempotent: true });
  return new File(mediaDirectory, fileName);
}

/** Returns the URI of a JPEG that is small enough to upload on a slow connection. */
async function compressPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_EDGE_PIXELS) {
    context.resize({ [width > height ? "width" : "height"]: PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

/** The system pickers, and the app's own copies of photos and videos. */
export default {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  /** Resolves with null when the user cancels. The library picker needs no permission. */
  async pickAsset({ kind, source, isSquare = false }) {
    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const cropOptions = isSquare && { allowsEditing: true, aspect: [1, 1] };
    const { canceled, assets } = await launchPicker({ ...PICKER_OPTIONS[kind], ...cropOptions });
    if (canceled) {
      return null;
    }
    const [{ uri, width, height, duration }] = assets;
    return { kind, uri, width, height, durationMs: duration ?? 0, byteCount: new File(uri).size };
  },

  async saveAsset(fileName, asset) {
    const sourceUri = asset.kind === "photo" ? await compressPhoto(asset) : asset.uri;
    await new File(sourceUri).copy(prepareFile(fileName));
  },

  writeFile: (fileName, bytes) => prepareFile(fileName).write(bytes),
  hasFile: (fileName) => new File(mediaDirectory, fileName).exists,
  // The app's container moves when iOS updates it, so URIs are computed and never stored.
  getFileUri: (fileName) => new File(mediaDirectory, fileName).uri,

  createFormPart(fileName) {
    const { uri, name, type } = new File(mediaDirectory, fileName);
    return { uri, name, type };
  },

  deleteFile(fileName) {
    const file = new File(mediaDirectory, fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
