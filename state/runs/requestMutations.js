import { applyDecline, applyDelivery, applySurpriseCreation } from "./optimisticRequests";
import { selectRequestById } from "./selectors";
import { deleteSurprise, patchRequest, postSurprise } from "../../api/runs";
import { isRequestSeen } from "../../utils/runs";
import { selectUserId } from "../session";
import { defineMutation } from "../sync/defineMutation";

/** Defines a mutation of the request `payload.id` that stays in order with the rest of its run. */
function defineRequestMutation(definition) {
  const enqueueMutation = defineMutation({
    ...definition,
    getScopeIds: ({ id, runId }) => [id, runId],
  });
  return (payload) => (dispatch, getState) => {
    const request = selectRequestById(getState(), payload.id);
    if (request?.status === "open" && request.runnerId === selectUserId(getState())) {
      dispatch(enqueueMutation({ ...payload, runId: request.runId }));
    }
  };
}

const updateSeenItemCount = defineRequestMutation({
  type: "requests/markSeen",
  buildRequest: ({ id, seenItemCount }) => patchRequest(id, { seenItemCount }),
  applyOptimistically: (overlay, { id, seenItemCount }) =>
    overlay.updateEntity("requests", id, { seenItemCount }),
  getResponseEntities: (request) => ({ requests: [request] }),
  silentErrorCodes: ["notFound"],
});

/** Records that the runner's screen has shown the request's items. Does nothing if it already has. */
export function markRequestSeen({ id }) {
  return (dispatch, getState) => {
    const request = selectRequestById(getState(), id);
    if (request && !isRequestSeen(request)) {
      dispatch(updateSeenItemCount({ id, seenItemCount: request.addedItemCount }));
    }
  };
}

export const declineRequest = defineRequestMutation({
  type: "requests/decline",
  buildRequest: ({ id }) => patchRequest(id, { status: "declined" }),
  applyOptimistically: applyDecline,
});

/** Marks a list or a surprise as delivered. */
export const deliverRequest = defineRequestMutation({
  type: "requests/deliver",
  buildRequest: ({ id }) => patchRequest(id, { status: "delivered" }),
  applyOptimistically: applyDelivery,
});

/** Payload: `{id, recipientId, text, runId?}`. The request and its one item share `id`. */
export const createSurprise = defineMutation({
  type: "surprises/create",
  buildRequest: postSurprise,
  applyOptimistically: applySurpriseCreation,
  getResponseEntities: ({ items, ...request }) => ({ requests: [request], items }),
  getScopeIds: ({ id, runId }) => [id, runId],
  getTypedText: ({ text }) => text,
});

export const cancelSurprise = defineRequestMutation({
  type: "surprises/cancel",
  buildRequest: ({ id }) => deleteSurprise(id),
  applyOptimistically(overlay, { id }) {
    overlay.deleteEntity("items", id);
    overlay.deleteEntity("requests", id);
  },
  getResponseEntities: () => ({}),
  silentErrorCodes: ["notFound"],
});
