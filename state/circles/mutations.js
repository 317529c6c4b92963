import { patchCircle, patchMembership, postCircle } from "../../api/circles";
import { defineMutation } from "../sync/defineMutation";

// No getResponseEntities: the sync that follows also brings the owner's membership.
export const createCircle = defineMutation({
  type: "circles/create",
  buildRequest: postCircle,
  applyOptimistically(overlay, { id, name }, { userId, editedAt }) {
    if (overlay.getEntity("circles", id)) {
      return;
    }
    overlay.createEntity("circles", { id, name, ownerId: userId, createdAt: editedAt });
    overlay.createEntity("memberships", {
      id,
      circleId: id,
      userId,
      role: "owner",
      joinedAt: editedAt,
    });
  },
  getScopeIds: ({ id }) => [id],
  getTypedText: ({ name }) => name,
});

export const renameCircle = defineMutation({
  type: "circles/rename",
  buildRequest: ({ id, name }) => patchCircle(id, { name }),
  applyOptimistically: (overlay, { id, name }) => overlay.updateEntity("circles", id, { name }),
  getResponseEntities: (circle) => ({ circles: [circle] }),
  getScopeIds: ({ id }) => [id],
  getTypedText: ({ name }) => name,
});

export const setCircleMuted = defineMutation({
  type: "circles/setMuted",
  buildRequest: ({ circleId, muted }) => patchMembership(circleId, { muted }),
  applyOptimistically(overlay, { circleId, muted }, { userId }) {
    const membership = overlay
      .listEntities("memberships")
      .find((candidate) => candidate.circleId === circleId && candidate.userId === userId);
    overlay.updateEntity("memberships", membership?.id, { muted });
  },
  getResponseEntities: (membership) => ({ memberships: [membership] }),
  getScopeIds: ({ circleId }) => [circleId],
  silentErrorCodes: ["notFound"],
});
