import { buildNameKey, findChain } from "./chainCatalogue";
import { formatDistance, getDistanceMeters, sortByDistance } from "./coordinates";
import { countCharacters } from "./text";
import { MAX_STORE_NAME_LENGTH } from "../config/limits";

/**
 * A branch, or with a null `store` a chain or an unlisted store that is used by name.
 *
 * @typedef {object} StoreChoice
 * @property {string} chainName
 * @property {import("../api/schema").components["schemas"]["StoreResponse"] | null} store
 */

const MAX_NEARBY_DISTANCE_METERS = 80_000;
// Leaves a row of the collapsed list for the nearest store.
const LEADING_RECENT_COUNT = 2;

/** Returns the catalogue's spelling of a typed store name, or else the trimmed name. */
export function resolveChainName(name) {
  return findChain(name)?.name ?? name.trim();
}

export function isUserStore(store) {
  return store?.sourceId === null;
}

export function buildBranchChoice(store) {
  return { chainName: store.chainName, store };
}

export function buildNameChoice(chainName) {
  return { chainName, store: null };
}

export function getChoiceKey({ chainName, store }) {
  return store?.id ?? buildNameKey(chainName);
}

export function removeDuplicateChoices(choices) {
  const keys = choices.map(getChoiceKey);
  return choices.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export function isStoreNameTooLong(name) {
  return countCharacters(name.trim()) > MAX_STORE_NAME_LENGTH;
}

/** Formats "12 Elm St · 0.8 mi", leaving out whichever part is unknown. */
export function formatStoreDetails(store, position) {
  const distance = position && formatDistance(getDistanceMeters(position, store));
  return [store.branchName, distance].filter(Boolean).join(" · ");
}

export function filterByName(choicesOrStores, query) {
  const queryKey = buildNameKey(query);
  return choicesOrStores.filter(({ chainName }) => buildNameKey(chainName).includes(queryKey));
}

/** Orders choices: recent, nearby by true distance, named exactly `query`, chains, other branches. */
export function rankChoices({ query, recentChoices, stores, chains, position }) {
  const sortedStores = position ? sortByDistance(stores, position) : stores;
  const nearbyStores = sortedStores.filter(
    (store) => position && getDistanceMeters(position, store) <= MAX_NEARBY_DISTANCE_METERS,
  );
  const otherChoices = [
    ...chains.map((chain) => buildNameChoice(chain.name)),
    ...sortedStores.map(buildBranchChoice),
  ];
  return removeDuplicateChoices([
    ...recentChoices.slice(0, LEADING_RECENT_COUNT),
    ...nearbyStores.slice(0, 1).map(buildBranchChoice),
    ...recentChoices,
    ...nearbyStores.map(buildBranchChoice),
    ...otherChoices.filter(({ chainName }) => buildNameKey(chainName) === buildNameKey(query)),
    ...otherChoices,
  ]);
}
