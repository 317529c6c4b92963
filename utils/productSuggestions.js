import { normalizeForMatching } from "./text";
import { PRODUCTS } from "../config/products";

const MAX_SUGGESTIONS = 8;
const QUANTITY_PREFIX =
  /^\s*[\d½¼¾][\d.,/%x]*\s+((lbs?|oz|kg|g|dozen|cans?|bags?|libras?|docenas?|latas?|bolsas?)\s+)?((of|de)\s+)?/i;

const candidatesByLanguage = {};

function createCandidate(name) {
  return { name, key: normalizeForMatching(name) };
}

function getCatalogueCandidates(language) {
  candidatesByLanguage[language] ??= PRODUCTS.map(({ names }) =>
    createCandidate(names[language][0]),
  ).sort((first, second) => first.key.length - second.key.length);
  return candidatesByLanguage[language];
}

/**
 * Returns completions of `text` that keep its quantity: "2 lbs ban" gives "2 lbs Bananas".
 * `historyTexts` rank above the catalogue, and are the only suggestions for an empty `text`.
 */
export function suggestProducts(text, language, historyTexts = []) {
  const quantity = text.match(QUANTITY_PREFIX)?.[0] ?? "";
  const query = normalizeForMatching(text.slice(quantity.length));
  const candidates = [
    ...historyTexts.filter((name) => !quantity || !QUANTITY_PREFIX.test(name)).map(createCandidate),
    ...(query ? getCatalogueCandidates(language) : []),
  ];
  const matches = [
    ...candidates.filter(({ key }) => key.startsWith(query)),
    ...candidates.filter(({ key }) => key.includes(` ${query}`)),
  ];
  const uniqueKeys = [...new Set(matches.map(({ key }) => key))].slice(0, MAX_SUGGESTIONS);
  return uniqueKeys.map(
    (key) => quantity.trimStart() + matches.find((match) => match.key === key).name,
  );
}
