import { countCharacters } from "./text";
import { MAX_ITEM_TEXT_LENGTH, MAX_NOTE_LENGTH } from "../config/limits";

function validateLength(text, limit, t) {
  return countCharacters(text.trim()) > limit ? t("common.tooLong", { limit }) : null;
}

/** Returns the translated reason why `text` cannot name an item, or null. */
export function validateItemText(text, t) {
  return text.trim() ? validateLength(text, MAX_ITEM_TEXT_LENGTH, t) : t("items.textRequired");
}

export function validateItemNote(note, t) {
  return validateLength(note, MAX_NOTE_LENGTH, t);
}
