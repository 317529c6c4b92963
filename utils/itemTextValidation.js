import { countCharacters } from "./text";
import { MAX_ITEM_TEXT_LENGTH } from "../config/limits";

/** Returns a translated message if `text` exceeds the length limit of an item, or undefined. */
export function getItemLengthError(text, t) {
  return countCharacters(text.trim()) > MAX_ITEM_TEXT_LENGTH
    ? t("common.tooLong", { limit: MAX_ITEM_TEXT_LENGTH })
    : undefined;
}
