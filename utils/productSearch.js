import { normalizeForMatching } from "./text";
import { PRODUCTS } from "../config/products";

const MAX_NAME_WORDS = 4;
// Shorter words are often one edit away from an unrelated product: "paper" and "caper".
const MIN_CORRECTED_LENGTH = 6;
const STOP_WORDS = new Set(["and", "of", "the", "de", "del", "el", "la", "las", "los"]);
const CLAUSE_SEPARATOR = /[,;:()]| - /;

// These begin a complement, which does not name the product: "tuna in oil", "salsa para tacos".
const CONNECTIVES = new Set(["for", "with", "in", "or", "to", "para", "con", "sin", "en", "o"]);

/** Maps a singular and its plural to one key in both languages: berry, berries; nuez, nueces. */
function stemWord(word) {
  return word
    .replace(/(...)s$/, "$1")
    .replace(/(...)e$/, "$1")
    .replace(/(..)y$/, "$1i")
    .replace(/z$/, "c");
}

function splitIntoStems(text) {
  const words = normalizeForMatching(text).match(/[a-z]+/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map(stemWord);
}

function buildNameIndex() {
  const index = new Map();
  // English is indexed last, so a name that both languages use counts as English.
  for (const language of ["es", "en"]) {
    for (const product of PRODUCTS) {
      for (const name of product.names[language]) {
        index.set(splitIntoStems(name).join(" "), { product, language });
        // Compounds are often typed as one word: "icecream", "porkchops".
        index.set(splitIntoStems(name.replaceAll(" ", "")).join(" "), { product, language });
      }
    }
  }
  return index;
}

let nameIndex;

/** Returns the longest name at each position of `stems`, up to the first complement. */
function findNames(stems) {
  const matches = [];
  for (let start = 0; start < stems.length; start += 1) {
    if (CONNECTIVES.has(stems[start]) && matches.length > 0) {
      break;
    }
    const minEnd = Math.max(start, matches.at(-1)?.end ?? 0);
    for (let end = Math.min(start + MAX_NAME_WORDS, stems.length); end > minEnd; end -= 1) {
      const entry = nameIndex.get(stems.slice(start, end).join(" "));
      if (entry) {
        matches.push({ ...entry, end });
        break;
      }
    }
  }
  return matches;
}

function findClauseProduct(clause) {
  const matches = findNames(splitIntoStems(clause));
  const isSpanish = matches.at(-1)?.language === "es" || / de /i.test(clause);
  // The head noun comes first in Spanish ("pan de ajo") and last in English ("garlic bread").
  return matches.at(isSpanish ? 0 : -1)?.product;
}

/** Returns `stem` and its one-letter deletions. Words that are one typo apart share a variant. */
function listSpellingVariants(stem) {
  return [stem, ...[...stem].map((_, index) => stem.slice(0, index) + stem.slice(index + 1))];
}

function findMisspelledProduct(stem) {
  const variants = new Set(listSpellingVariants(stem));
  const similarName = [...nameIndex.keys()]
    .filter((name) => name[0] === stem[0] && name.length >= MIN_CORRECTED_LENGTH)
    .find((name) => listSpellingVariants(name).some((variant) => variants.has(variant)));
  return nameIndex.get(similarName)?.product;
}

/** Returns the catalogue product that `text` names, allowing one typo, or undefined. */
export function findProduct(text) {
  nameIndex ??= buildNameIndex();
  return (
    text.split(CLAUSE_SEPARATOR).map(findClauseProduct).find(Boolean) ??
    splitIntoStems(text)
      .filter((stem) => stem.length >= MIN_CORRECTED_LENGTH)
      .map(findMisspelledProduct)
      .find(Boolean)
  );
}
