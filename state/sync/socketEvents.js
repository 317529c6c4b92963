import { COLLECTION_BY_ENTITY_NAME } from "../../config/collections";

/**
 * Converts a socket event to EntityChanges. `<entity>:update` and `<entity>:new` carry one entity,
 * `<entity>:delete` carries `{id}`, and `<entity>:batch` carries `{entities, deletedIds}`.
 *
 * @returns {import("./actions").EntityChanges}
 */
export function getEventChanges(event, data) {
  const [entityName, operation] = event.split(":");
  const collection = COLLECTION_BY_ENTITY_NAME[entityName];
  if (!collection) {
    return {};
  }
  if (event === "request:new") {
    const { items, ...request } = data;
    return { updated: { requests: [request], items } };
  }
  if (operation === "batch") {
    return { updated: { [collection]: data.entities }, deleted: { [collection]: data.deletedIds } };
  }
  if (operation === "delete") {
    return { deleted: { [collection]: [data.id] } };
  }
  return { updated: { [collection]: [data] } };
}
