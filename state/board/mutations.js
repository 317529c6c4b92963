import { deleteBoardPin, patchBoardPin, postBoardPin } from "../../api/board";
import { formatTaggedText } from "../../utils/storeTag";
import { defineMutation } from "../sync/defineMutation";

/** Payload: `{id, circleId, text, storeTag?}`. */
export const createPin = defineMutation({
  type: "board/create",
  buildRequest: postBoardPin,
  applyOptimistically: (overlay, pin, { userId, editedAt }) =>
    overlay.createEntity("boardPins", {
      userId,
      storeTag: null,
      claimedRunId: null,
      claimedById: null,
      createdAt: editedAt,
      ...pin,
    }),
  getResponseEntities: (pin) => ({ boardPins: [pin] }),
  getScopeIds: ({ id, circleId }) => [id, circleId],
  getTypedText: formatTaggedText,
});

/** Payload: `{id, text?, storeTag?}`. */
export const updatePin = defineMutation({
  type: "board/update",
  buildRequest: ({ id, ...fields }) => patchBoardPin(id, fields),
  applyOptimistically: (overlay, { id, ...fields }) =>
    overlay.updateEntity("boardPins", id, fields),
  getResponseEntities: (pin) => ({ boardPins: [pin] }),
  getScopeIds: ({ id }) => [id],
  getTypedText: ({ text }) => text,
});

/** Payload: `{id}`. */
export const deletePin = defineMutation({
  type: "board/delete",
  buildRequest: ({ id }) => deleteBoardPin(id),
  applyOptimistically: (overlay, { id }) => overlay.deleteEntity("boardPins", id),
  getResponseEntities: () => ({}),
  getScopeIds: ({ id }) => [id],
  silentErrorCodes: ["notFound"],
});
