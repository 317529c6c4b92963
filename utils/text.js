const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{Mn}]/u;

/** Trims `text`, and returns "" if it has only whitespace and zero-width characters. */
export function trimText(text) {
  return VISIBLE_CHARACTER.test(text) ? text.trim() : "";
}

/** Counts code points, as the server does for its length limits. */
export function countCharacters(text) {
  return [...text].length;
}

/** Returns the translated error if the trimmed `text` exceeds `limit` characters, or null. */
export function validateLength(text, limit, t) {
  return countCharacters(text.trim()) > limit ? t("common.tooLong", { limit }) : null;
}

/** Returns a comparison key that ignores case, accents, apostrophes and extra whitespace. */
export function normalizeForMatching(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'‘’ʼ`´]/g, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

export function getFirstName(displayName) {
  return displayName.split(/\s+/)[0];
}

/** Returns the upper-case first characters of the first two words of `displayName`. */
export function abbreviateName(displayName) {
  const words = displayName.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join("");
}
