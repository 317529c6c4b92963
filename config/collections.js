/**
 * The collections of `GET /sync`, keyed by the entity name that prefixes their socket events
 * (`item:update`, `item:delete`). Every entity has an `id` and a `version`.
 */
export const COLLECTION_BY_ENTITY_NAME = {
  profile: "profiles",
  user: "users",
  circle: "circles",
  membership: "memberships",
  pendingInvite: "pendingInvites",
  block: "blocks",
  store: "stores",
  run: "runs",
  request: "requests",
  item: "items",
  settlement: "settlements",
  onMeRelation: "onMeRelations",
  listEntry: "listEntries",
  household: "households",
  boardPin: "boardPins",
  favourite: "favourites",
  thread: "threads",
  notification: "notifications",
};

export const COLLECTIONS = Object.values(COLLECTION_BY_ENTITY_NAME);
