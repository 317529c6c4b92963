import {
  MAX_MEGABYTES_BY_KIND,
  MAX_PHOTO_MEGAPIXELS,
  MAX_VIDEO_SECONDS,
  VIDEO_DURATION_TOLERANCE_SECONDS,
} from "../config/media";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const EXTENSION_BY_KIND = { photo: "jpg", video: "mp4" };

/** A video has two files with one `id`: its still frame has the kind "photo". */
export function getMediaFileName({ id, kind }) {
  return `${id}.${EXTENSION_BY_KIND[kind]}`;
}

/** Returns the error that the server would answer for a picked asset, or null. */
export function findAssetError({ kind, byteCount, width, height, durationMs }) {
  if (durationMs / 1000 > MAX_VIDEO_SECONDS + VIDEO_DURATION_TOLERANCE_SECONDS) {
    return { code: "videoTooLong", details: { limit: MAX_VIDEO_SECONDS } };
  }
  if (byteCount > MAX_MEGABYTES_BY_KIND[kind] * BYTES_PER_MEGABYTE) {
    return { code: `${kind}TooLarge`, details: { limit: MAX_MEGABYTES_BY_KIND[kind] } };
  }
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    return { code: "tooManyPixels", details: { limit: MAX_PHOTO_MEGAPIXELS } };
  }
  return null;
}
