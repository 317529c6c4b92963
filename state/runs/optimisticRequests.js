import { getRequestId, isRunnerRequest } from "../../utils/runs";
import { applyOnMe } from "../settlements/optimistic";

const NO_CLAIM = { claimedRunId: null, claimedById: null };

const NEW_REQUEST_FIELDS = {
  status: "open",
  surprise: false,
  onMe: false,
  addedItemCount: 0,
  seenItemCount: 0,
  completedAt: null,
  deliveredAt: null,
};

const NEW_ITEM_FIELDS = {
  position: 0,
  checked: false,
  priceCents: null,
  surprise: false,
  note: null,
  photoId: null,
  soldOutPreference: null,
  soldOut: false,
  substituteText: null,
  proposalText: null,
  proposalStatus: null,
  listEntryId: null,
  boardPinId: null,
};

function updateClaim(overlay, item, claim) {
  overlay.updateEntity("listEntries", item.listEntryId, claim);
  overlay.updateEntity("boardPins", item.boardPinId, claim);
}

function listItems(overlay, requestId) {
  return overlay.findEntities("items", "requestId", requestId);
}

export function listOpenRequests(overlay, runId) {
  return overlay
    .findEntities("requests", "runId", runId)
    .filter((request) => request.status === "open");
}

export function applyItemAddition(overlay, payload, { userId, editedAt }) {
  const { runId, requesterId = userId } = payload;
  const runnerId = overlay.getEntity("runs", runId)?.runnerId;
  const newItems = payload.items.filter(({ id }) => !overlay.getEntity("items", id));
  if (!runnerId || newItems.length === 0) {
    return;
  }
  const requestId = getRequestId(runId, requesterId);
  const request = { id: requestId, runId, runnerId, requesterId, createdAt: editedAt };
  overlay.createEntity("requests", { ...NEW_REQUEST_FIELDS, ...request });
  const { addedItemCount } = overlay.getEntity("requests", requestId);
  overlay.updateEntity("requests", requestId, {
    status: "open",
    addedItemCount: addedItemCount + newItems.length,
  });
  newItems.forEach((item, index) => {
    const position = addedItemCount + index;
    overlay.createEntity("items", { ...NEW_ITEM_FIELDS, ...item, requestId, position });
    updateClaim(overlay, item, { claimedRunId: runId, claimedById: runnerId });
  });
}

/** A requester's new text names another product, so the item is no longer sold out. */
export function applyItemUpdate(overlay, { id, runId, changes }, { userId }) {
  const run = overlay.getEntity("runs", runId);
  const isReplaced = "text" in changes && run?.runnerId !== userId;
  const fields = isReplaced ? { ...changes, soldOut: false, proposalText: null } : changes;
  overlay.updateEntity("items", id, {
    ...fields,
    ...("proposalText" in fields && { proposalStatus: fields.proposalText ? "pending" : null }),
  });
}

export function applyItemRemoval(overlay, { id }) {
  const item = overlay.getEntity("items", id);
  if (item) {
    updateClaim(overlay, item, NO_CLAIM);
  }
  overlay.deleteEntity("items", id);
}

export function applyItemRestoration(overlay, { runId, item }, { userId }) {
  overlay.createEntity("items", item);
  updateClaim(overlay, item, { claimedRunId: runId, claimedById: userId });
}

export function applySurpriseCreation(overlay, payload, { userId, editedAt }) {
  const { id, recipientId, text, runId = null } = payload;
  overlay.createEntity("requests", {
    ...NEW_REQUEST_FIELDS,
    id,
    runId,
    runnerId: userId,
    requesterId: recipientId,
    surprise: true,
    createdAt: editedAt,
  });
  overlay.createEntity("items", { ...NEW_ITEM_FIELDS, id, requestId: id, text, surprise: true });
}

export function applyDecline(overlay, { id }) {
  listItems(overlay, id).forEach((item) => applyItemRemoval(overlay, item));
  overlay.updateEntity("requests", id, { status: "declined" });
}

/** Delivering a list also delivers the run's surprises for the same requester. */
export function applyDelivery(overlay, { id }, mutation) {
  const { editedAt } = mutation;
  const request = overlay.getEntity("requests", id);
  if (request?.status !== "open") {
    return;
  }
  const requests = request.surprise
    ? [request]
    : listOpenRequests(overlay, request.runId).filter(
        ({ requesterId }) => requesterId === request.requesterId,
      );
  for (const { id: requestId, surprise, completedAt } of requests) {
    overlay.updateEntity("requests", requestId, {
      status: "delivered",
      deliveredAt: editedAt,
      completedAt: completedAt ?? editedAt,
    });
    if (surprise) {
      overlay.updateEntity("items", requestId, { checked: true, soldOut: false });
    }
  }
  applyOnMe(overlay, id, mutation);
}

/** Applies Done to one open list. The runner's own list needs no delivery. */
export function applyCompletion(overlay, request, editedAt) {
  const items = listItems(overlay, request.id);
  const isOwnRequest = isRunnerRequest(request);
  const hasReceipt = isOwnRequest ? items.length > 0 : items.some(({ checked }) => checked);
  if (!hasReceipt) {
    applyCancellation(overlay, request);
    return;
  }
  for (const item of items) {
    if (!item.checked) {
      updateClaim(overlay, item, NO_CLAIM);
    } else if (isOwnRequest) {
      overlay.updateEntity("listEntries", item.listEntryId, { ...NO_CLAIM, done: true });
    }
  }
  overlay.updateEntity("requests", request.id, {
    completedAt: editedAt,
    ...(isOwnRequest && { status: "delivered", deliveredAt: editedAt }),
  });
}

/** Applies the run's cancellation to one open request. A surprise stays, without the run. */
export function applyCancellation(overlay, request) {
  listItems(overlay, request.id).forEach((item) => updateClaim(overlay, item, NO_CLAIM));
  const fields = request.surprise ? { runId: null } : { status: "cancelled" };
  overlay.updateEntity("requests", request.id, fields);
}
