import { patchProfile } from "../../api/account";
import { defineMutation } from "../sync/defineMutation";

/** Payload: the changed fields of the signed-in user's profile. */
export const updateProfile = defineMutation({
  type: "account/updateProfile",
  buildRequest: patchProfile,
  applyOptimistically: (overlay, fields, { userId }) =>
    overlay.updateEntity("profiles", userId, fields),
  getResponseEntities: (profile) => ({ profiles: [profile] }),
  getScopeIds: () => ["profile"],
  getTypedText: ({ displayName, address, venmoHandle, zelleHandle }) =>
    [displayName, address, venmoHandle, zelleHandle].filter(Boolean).join("\n"),
});
