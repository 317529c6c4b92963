import { createTransform } from "redux-persist";

// Android cannot read back an AsyncStorage row over 2 MB, and redux-persist's escaping adds a fifth.
const MAX_COLLECTION_CHARACTERS = 900_000;
const MAX_UNMEASURED_ENTITY_COUNT = 500;

function keepLatestEntities(byId) {
  const entries = Object.entries(byId);
  if (entries.length <= MAX_UNMEASURED_ENTITY_COUNT) {
    return byId;
  }
  let characterCount = 0;
  const lastDroppedIndex = entries.findLastIndex((entry) => {
    characterCount += JSON.stringify(entry).length;
    return characterCount > MAX_COLLECTION_CHARACTERS;
  });
  return Object.fromEntries(entries.slice(lastDroppedIndex + 1));
}

/**
 * Leaves the oldest entities of an oversized collection out of storage; the next sync restores them.
 * The working set grows that far only when years of settlements are never marked paid.
 */
export default createTransform(keepLatestEntities, null, { whitelist: ["byId"] });
