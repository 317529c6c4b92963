import { findProduct } from "./productSearch";
import { normalizeForMatching } from "./text";
import { CATEGORIES } from "../config/products";

/** Words that move a product out of its usual category. The first rule that applies wins. */
const MODIFIER_RULES = [
  {
    pattern: /\b(frozen|congelad[ao]s?)\b/,
    from: ["produce", "bakery", "deli", "meat", "pantry", "dairy", "other"],
    to: "frozen",
  },
  {
    pattern: /\b(cans?|canned|tins?|tinned|jars?|pickled|sun.?dried|latas?|enlatad[ao]s?)\b/,
    from: ["produce", "meat", "frozen", "other"],
    to: "pantry",
  },
  {
    pattern: /\b(dried|ground|powder(ed)?|sec[ao]s?|molid[ao]s?|polvo)\b/,
    from: ["produce", "other"],
    to: "baking",
  },
];

/** Returns the key in CATEGORIES for an item's `text`, or "other" for an unknown product. */
export function getItemCategory(text) {
  const category = findProduct(text)?.category ?? "other";
  const normalizedText = normalizeForMatching(text);
  const rule = MODIFIER_RULES.find(
    ({ pattern, from }) => from.includes(category) && pattern.test(normalizedText),
  );
  return rule?.to ?? category;
}

export function getItemEmoji(text) {
  return findProduct(text)?.emoji ?? CATEGORIES[getItemCategory(text)].emoji;
}
