export const STORAGE_VERSION = 2;

const addChainName = (favourite) => ({ ...favourite, chainName: favourite.store.chainName });

function addChainNamesToFavourites(collection) {
  const entries = Object.values(collection.byId).map((entity) => [entity.id, addChainName(entity)]);
  return { ...collection, byId: Object.fromEntries(entries) };
}

function addChainNamesToQueue(queue) {
  const mutations = queue.mutations.map((mutation) =>
    mutation.type === "favourites/set"
      ? { ...mutation, payload: addChainName(mutation.payload) }
      : mutation,
  );
  return { ...queue, mutations };
}

/** redux-persist migrations, keyed by storage key and then by the STORAGE_VERSION they produce. */
export const STORAGE_MIGRATIONS = {
  "confirmed.favourites": { 2: addChainNamesToFavourites },
  queue: { 2: addChainNamesToQueue },
};
