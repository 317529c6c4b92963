import { normalizeForMatching } from "./text";
import CHAINS from "../assets/chains/chains.json";

export const CATALOGUE_CHAIN_NAMES = CHAINS.map((chain) => chain.name);

const MAX_MATCHES = 8;

// Built on first use, to keep the work out of the app's start-up.
let chainsByKey;

/** Returns a key that also ignores spacing and punctuation: "H-E-B" gives "heb". */
export function buildNameKey(name) {
  return normalizeForMatching(name)
    .replace(/[ -](and|n)(?=[ -])/g, "")
    .replace(/[\s\-&+.,!/]/g, "");
}

function getChainsByKey() {
  chainsByKey ??= new Map(
    CHAINS.flatMap((chain) =>
      [chain.name, ...chain.aliases].map((name) => [buildNameKey(name), chain]),
    ),
  );
  return chainsByKey;
}

/** Returns the `{name, category}` of the chain that has `name` as its name or an alias. */
export function findChain(name) {
  return getChainsByKey().get(buildNameKey(name));
}

/** Returns the chains whose name or alias starts with `query`, closest match first. */
export function searchChains(query) {
  const queryKey = buildNameKey(query);
  const matchingKeys = [...getChainsByKey().keys()]
    .filter((key) => queryKey && key.startsWith(queryKey))
    .sort((first, second) => first.length - second.length);
  return [...new Set(matchingKeys.map((key) => getChainsByKey().get(key)))].slice(0, MAX_MATCHES);
}
