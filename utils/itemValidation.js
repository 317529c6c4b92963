import { validateLength } from "./text";
import { MAX_ITEM_TEXT_LENGTH, MAX_NOTE_LENGTH } from "../config/limits";

export function validateItemLength(text, t) {
  return validateLength(text, MAX_ITEM_TEXT_LENGTH, t);
}

/** Returns the translated reason why `text` cannot name an item, or null. */
export function validateItemText(text, t) {
  return text.trim() ? validateItemLength(text, t) : t("items.textRequired");
}

export function validateItemNote(note, t) {
  return validateLength(note, MAX_NOTE_LENGTH, t);
}
