import { buildNameKey, findChain, searchChains } from "./chainCatalogue";
import { normalizeForMatching } from "./text";

const MAX_CHAIN_SUGGESTIONS = 8;
const POPULAR_CHAIN_NAMES = ["Costco", "Walmart", "Target", "Trader Joe's", "Walgreens"];
const PRICE_OR_TIME =
  /^~?([$€£]|\.?\d[\d.,:]*\s*([$€£¢%/]|(ea|each|for|per|a|lb|cents?|dollars?|bucks|por|c\/u|cada|d[oó]lar(es)?|[ap]m)\b))/i;
const EMAIL_ADDRESS_END = /^\S@[\w-]+\.[a-z]{2,}/i;

const indexesByChainNames = new WeakMap();

/** Returns the names keyed by buildNameKey. Of two names with one key, the first is kept. */
function getChainIndex(chainNames) {
  if (!indexesByChainNames.has(chainNames)) {
    const index = new Map();
    for (const name of chainNames) {
      const key = buildNameKey(name);
      index.set(key, index.get(key) ?? name);
    }
    indexesByChainNames.set(chainNames, index);
  }
  return indexesByChainNames.get(chainNames);
}

/** Returns the element of `chainNames` that has `storeName` as its name or catalogue alias. */
function findChainName(storeName, chainNames) {
  const index = getChainIndex(chainNames);
  const catalogueName = findChain(storeName)?.name ?? storeName;
  return index.get(buildNameKey(catalogueName)) ?? index.get(buildNameKey(storeName));
}

/** Returns the chain that `storeName` names, else `storeName` itself, or null if it is blank. */
export function resolveStoreTag(storeName, chainNames) {
  const typedName = storeName.replace(/\s+/g, " ").trim();
  return typedName ? (findChainName(typedName, chainNames) ?? typedName) : null;
}

/** Splits `text` at its last "@". Without one, `tagText` is null. */
export function splitAtStoreTag(text) {
  const index = text.lastIndexOf("@");
  return index < 0
    ? { itemText: text.trim(), tagText: null }
    : { itemText: text.slice(0, index).trim(), tagText: text.slice(index + 1).trim() };
}

/** Parses "milk @corner market". A price, a time or an email address after "@" is not a tag. */
export function parseStoreTag(text, chainNames) {
  const { itemText, tagText } = splitAtStoreTag(text);
  if (itemText && tagText) {
    const isEmailAddress = EMAIL_ADDRESS_END.test(text.slice(text.lastIndexOf("@") - 1));
    const isName = /\p{L}/u.test(tagText) && !PRICE_OR_TIME.test(tagText) && !isEmailAddress;
    if (isName || findChainName(tagText, chainNames)) {
      return { text: itemText, storeTag: resolveStoreTag(tagText, chainNames) };
    }
  }
  return { text: text.trim(), storeTag: null };
}

/** Returns the `recentNames` and popular chains that contain `tagText`, then other chains. */
export function suggestChainNames(tagText, recentNames) {
  const query = buildNameKey(tagText);
  const names = [...recentNames, ...POPULAR_CHAIN_NAMES].filter((name) =>
    buildNameKey(name).includes(query),
  );
  const matches = [
    ...names.filter((name) => buildNameKey(name).startsWith(query)),
    ...names,
    ...searchChains(tagText).map((chain) => chain.name),
  ];
  return [...getChainIndex(matches).values()].slice(0, MAX_CHAIN_SUGGESTIONS);
}

export function isTaggedFor({ storeTag }, chainName) {
  return Boolean(storeTag) && normalizeForMatching(storeTag) === normalizeForMatching(chainName);
}

export function formatTaggedText({ text, storeTag }) {
  return storeTag ? `${text} @${storeTag}` : text;
}
