// JSON, so that scripts/generateBuddyImages.js can read it too.
import builtInBuddies from "./builtInBuddies.json";

/** The built-in run buddies. The server accepts the same ids. */
export const BUDDY_EMOJI_BY_ID = builtInBuddies.emojiById;
export const DEFAULT_BUDDY_ID = "fox";
export const BUDDY_BACKGROUND_COLOR = builtInBuddies.backgroundColor;

/** 36 points at 3x. iOS may reject a Live Activity image that exceeds its smallest presentation. */
export const BUDDY_IMAGE_PIXELS = builtInBuddies.imagePixels;
