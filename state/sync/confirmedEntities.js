import { mutationConfirmed, snapshotReceived, socketEventReceived } from "./actions";
import { sessionStarted } from "../session";

const MAX_RETAINED_TOMBSTONES = 200;

// `deletedIds` holds tombstones, so that a late event cannot restore a deleted entity.
const EMPTY_COLLECTION = { byId: {}, deletedIds: {} };

function applyChanges(collection, name, { updated, deleted }) {
  const entities = updated?.[name] ?? [];
  const ids = deleted?.[name] ?? [];
  if (entities.length === 0 && ids.length === 0) {
    return collection;
  }
  const byId = { ...collection.byId };
  const deletedIds = { ...collection.deletedIds };
  for (const entity of entities) {
    const isOutdated = byId[entity.id]?.version > entity.version;
    if (!isOutdated && !deletedIds[entity.id]) {
      byId[entity.id] = entity;
    }
  }
  for (const id of ids) {
    delete byId[id];
    deletedIds[id] = true;
  }
  return { byId, deletedIds };
}

/** Unchanged entities keep their identity, so their rows are not rendered or stored again. */
function replaceEntities(collection, entities) {
  const byId = {};
  for (const entity of entities) {
    const cachedEntity = collection.byId[entity.id];
    byId[entity.id] =
      JSON.stringify(cachedEntity) === JSON.stringify(entity) ? cachedEntity : entity;
  }
  // An event can be older than a snapshot that overtook it, so recent tombstones are retained.
  const tombstones = Object.entries(collection.deletedIds);
  const retainedTombstones = tombstones.filter(([id]) => !byId[id]).slice(-MAX_RETAINED_TOMBSTONES);
  const cachedEntities = Object.values(collection.byId);
  const isUnchanged =
    retainedTombstones.length === tombstones.length &&
    cachedEntities.length === entities.length &&
    entities.every(({ id }, index) => byId[id] === cachedEntities[index]);
  return isUnchanged ? collection : { byId, deletedIds: Object.fromEntries(retainedTombstones) };
}

/** Creates the reducer for the server-confirmed entities of the collection `name`. */
export function createCollectionReducer(name) {
  return (collection = EMPTY_COLLECTION, action) => {
    if (sessionStarted.match(action)) {
      return applyChanges(collection, name, { updated: { profiles: [action.payload] } });
    }
    if (socketEventReceived.match(action) || mutationConfirmed.match(action)) {
      return applyChanges(collection, name, action.payload.changes);
    }
    if (snapshotReceived.match(action)) {
      const { snapshot, changes } = action.payload;
      const entities = name === "profiles" ? [snapshot.me] : (snapshot[name] ?? []);
      return changes.reduce(
        (result, change) => applyChanges(result, name, change),
        replaceEntities(collection, entities),
      );
    }
    return collection;
  };
}

export function cacheStatusReducer(state = { hasSnapshot: false }, action) {
  return snapshotReceived.match(action) && !state.hasSnapshot ? { hasSnapshot: true } : state;
}
