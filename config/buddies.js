/** The built-in run buddies: the emoji of each id. The server accepts the same ids. */
export const BUDDY_EMOJI_BY_ID = {
  fox: ":fox:",
  dog: ":dog-face:",
  cat: ":cat-face:",
  panda: ":panda:",
  frog: ":frog:",
  owl: ":owl:",
  koala: ":koala:",
  chick: ":hatching-chick:",
};

export const DEFAULT_BUDDY_ID = "fox";
export const BUDDY_BACKGROUND_COLOR = "#FFF0D4";
