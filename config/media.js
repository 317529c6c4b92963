export const MAX_MEGABYTES_BY_KIND = { photo: 15, video: 50 };
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_VIDEO_SECONDS = 10;
/** A clip trimmed to the limit can run a few frames over it. */
export const VIDEO_DURATION_TOLERANCE_SECONDS = 0.25;
export const PHOTO_EDGE_PIXELS = 1600;
