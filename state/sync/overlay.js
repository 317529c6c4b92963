function addToIndex(index, fieldName, entity) {
  index[entity[fieldName]] ??= [];
  index[entity[fieldName]].push(entity.id);
}

/**
 * A copy-on-write view of the confirmed entities, to which pending mutations are applied.
 * Each operation is idempotent, because an event can confirm a change before its response does.
 */
export function createOverlay(confirmed) {
  const changedCollections = {};
  const deletedIds = {};
  // Entity ids by collection name, field name and field value. Each index is built on first use.
  const indexes = {};

  function readCollection(name) {
    return changedCollections[name] ?? confirmed[name].byId;
  }

  function copyCollection(name) {
    changedCollections[name] ??= { ...confirmed[name].byId };
    return changedCollections[name];
  }

  function getIndex(name, fieldName) {
    indexes[name] ??= {};
    if (!indexes[name][fieldName]) {
      const index = {};
      Object.values(readCollection(name)).forEach((entity) => addToIndex(index, fieldName, entity));
      indexes[name][fieldName] = index;
    }
    return indexes[name][fieldName];
  }

  return {
    changedCollections,
    deletedIds,
    getEntity: (name, id) => readCollection(name)[id],
    listEntities: (name) => Object.values(readCollection(name)),
    /** Looks up by a foreign key, which `updateEntity` may clear but not reassign. */
    findEntities(name, fieldName, value) {
      return (getIndex(name, fieldName)[value] ?? [])
        .map((id) => readCollection(name)[id])
        .filter((entity) => entity && entity[fieldName] === value);
    },
    createEntity(name, entity) {
      if (!readCollection(name)[entity.id] && !confirmed[name].deletedIds[entity.id]) {
        copyCollection(name)[entity.id] = { ...entity, pendingSync: true };
        for (const [fieldName, index] of Object.entries(indexes[name] ?? {})) {
          addToIndex(index, fieldName, entity);
        }
      }
    },
    updateEntity(name, id, fields) {
      const entity = readCollection(name)[id];
      if (entity) {
        copyCollection(name)[id] = { ...entity, ...fields, pendingSync: true };
      }
    },
    deleteEntity(name, id) {
      delete copyCollection(name)[id];
      deletedIds[name] ??= [];
      deletedIds[name].push(id);
    },
  };
}
