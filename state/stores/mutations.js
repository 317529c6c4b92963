import { postStore } from "../../api/stores";
import { defineMutation } from "../sync/defineMutation";

/** Returns the entity that the server creates for `{id, chainName, lat, lon}`. */
export function buildUserStore(fields) {
  return { ...fields, branchName: "", category: "other", sourceId: null };
}

export const createStore = defineMutation({
  type: "stores/create",
  buildRequest: postStore,
  applyOptimistically: (overlay, fields, { userId }) =>
    overlay.createEntity("stores", { ...buildUserStore(fields), creatorId: userId }),
  getResponseEntities: (store) => ({ stores: [store] }),
  getScopeIds: ({ id }) => [id],
  getTypedText: ({ chainName }) => chainName,
});
