import { putBuddy } from "../../api/media";
import { defineMutation } from "../sync/defineMutation";

export const updateBuddy = defineMutation({
  type: "media/updateBuddy",
  buildRequest: putBuddy,
  applyOptimistically: (overlay, fields, { userId }) =>
    overlay.updateEntity("profiles", userId, fields),
  getResponseEntities: (profile) => ({ profiles: [profile] }),
  getScopeIds: () => ["buddy"],
});
