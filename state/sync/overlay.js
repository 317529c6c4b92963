/**
 * A copy-on-write view of the confirmed entities, to which pending mutations are applied.
 * Each operation is idempotent, because an event can confirm a change before its response does.
 */
export function createOverlay(confirmed) {
  const changedCollections = {};
  const deletedIds = {};

  function readCollection(name) {
    return changedCollections[name] ?? confirmed[name].byId;
  }

  function copyCollection(name) {
    changedCollections[name] ??= { ...confirmed[name].byId };
    return changedCollections[name];
  }

  return {
    changedCollections,
    deletedIds,
    getEntity: (name, id) => readCollection(name)[id],
    listEntities: (name) => Object.values(readCollection(name)),
    createEntity(name, entity) {
      if (!readCollection(name)[entity.id] && !confirmed[name].deletedIds[entity.id]) {
        copyCollection(name)[entity.id] = { ...entity, pendingSync: true };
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
