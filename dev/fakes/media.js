import createObservableState from "./observableState";
import SAMPLE_BASE64_BY_KIND from "./sampleMedia.json";

function decodeBase64(text) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

function encodeBase64(bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

export default function createFakeMedia() {
  const state = createObservableState({
    cameraPermission: "granted",
    // Fields that replace those of the sample that the picker returns, or null to cancel it.
    pickerResult: {},
    base64ByFileName: {},
  });
  const { getState, setState } = state;
  const readBase64 = (fileName) => getState().base64ByFileName[fileName] ?? "";

  function writeFile(fileName, bytes) {
    const base64 = encodeBase64(bytes);
    setState({ base64ByFileName: { ...getState().base64ByFileName, [fileName]: base64 } });
  }

  return {
    ...state,
    requestCameraPermission: async () => getState().cameraPermission === "granted",
    async pickAsset({ kind }) {
      const { pickerResult } = getState();
      const bytes = pickerResult?.bytes ?? decodeBase64(SAMPLE_BASE64_BY_KIND[kind]);
      const sample = { kind, bytes, width: 96, height: 96, durationMs: 0, byteCount: bytes.length };
      return pickerResult && { ...sample, ...pickerResult };
    },
    saveAsset: async (fileName, { bytes }) => writeFile(fileName, bytes),
    writeFile,
    hasFile: (fileName) => fileName in getState().base64ByFileName,
    getFileUri(fileName) {
      const contentType = fileName.endsWith(".mp4") ? "video/mp4" : "image/jpeg";
      return `data:${contentType};base64,${readBase64(fileName)}`;
    },
    createFormPart: (fileName) => new Blob([decodeBase64(readBase64(fileName))]),
    deleteFile(fileName) {
      const { [fileName]: _deletedFile, ...base64ByFileName } = getState().base64ByFileName;
      setState({ base64ByFileName });
    },
  };
}
