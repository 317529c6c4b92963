import { applyCancellation, applyCompletion, listOpenRequests } from "./optimisticRequests";
import { patchRun, postRun } from "../../api/runs";
import { canAdvanceStatus } from "../../utils/runs";
import { openSettlements } from "../settlements/optimistic";
import { defineMutation } from "../sync/defineMutation";

const getScopeIds = ({ id, storeId }) => [id, storeId];
const getResponseEntities = (run) => ({ runs: [run] });

function getStatusFields(run, status, editedAt) {
  if (!canAdvanceStatus(run, status)) {
    return {};
  }
  const arrivedAt = status === "live" ? null : (run.arrivedAt ?? editedAt);
  return { status, startedAt: run.startedAt ?? editedAt, arrivedAt };
}

/** Payload: `{id, chainName, storeId?, circleIds, etaMinutes, scheduledFor?}`. */
export const createRun = defineMutation({
  type: "runs/create",
  buildRequest: postRun,
  applyOptimistically(overlay, { storeId = null, scheduledFor = null, ...fields }, mutation) {
    overlay.createEntity("runs", {
      ...fields,
      storeId,
      scheduledFor,
      runnerId: mutation.userId,
      status: scheduledFor ? "scheduled" : "live",
      acceptsRequests: true,
      taxCents: 0,
      createdAt: mutation.editedAt,
      startedAt: scheduledFor ? null : mutation.editedAt,
      arrivedAt: null,
      departedAt: null,
      doneAt: null,
    });
  },
  getResponseEntities,
  getScopeIds,
});

/** Payload: `{id, ...RunUpdate}`. For the final statuses, use finishRun and cancelRun. */
export const updateRun = defineMutation({
  type: "runs/update",
  buildRequest: ({ id, ...changes }) => patchRun(id, changes),
  applyOptimistically(overlay, { id, status, departed, ...fields }, { editedAt }) {
    const run = overlay.getEntity("runs", id);
    if (run) {
      overlay.updateEntity("runs", id, {
        ...fields,
        ...getStatusFields(run, status, editedAt),
        ...(departed !== undefined && { departedAt: departed ? editedAt : null }),
      });
    }
  },
  getResponseEntities,
  getScopeIds,
});

// Finishing and cancelling change several collections, so each is confirmed by a sync.
export const finishRun = defineMutation({
  type: "runs/finish",
  buildRequest: ({ id }) => patchRun(id, { status: "done" }),
  applyOptimistically(overlay, { id }, mutation) {
    overlay.updateEntity("runs", id, { status: "done", doneAt: mutation.editedAt });
    for (const request of listOpenRequests(overlay, id)) {
      if (!request.surprise) {
        applyCompletion(overlay, request, mutation.editedAt);
      } else if (overlay.getEntity("items", request.id)?.soldOut) {
        overlay.updateEntity("requests", request.id, { runId: null });
      }
    }
    openSettlements(overlay, id, mutation);
  },
  getScopeIds,
});

export const cancelRun = defineMutation({
  type: "runs/cancel",
  buildRequest: ({ id }) => patchRun(id, { status: "cancelled" }),
  applyOptimistically(overlay, { id }) {
    overlay.updateEntity("runs", id, { status: "cancelled" });
    listOpenRequests(overlay, id).forEach((request) => applyCancellation(overlay, request));
  },
  getScopeIds,
});
