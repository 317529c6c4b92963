/** Applies queued changes to settlements exactly as the server will. */
import { shallowEqual } from "react-redux";

import { deriveTotals, isAwaitingPrices, recalculateAmounts } from "../../utils/settlements";

const NEW_SETTLEMENT = {
  state: "open",
  method: null,
  paidCents: null,
  stateChangedById: null,
  stateChangedAt: null,
  totalOverrideCents: null,
  enteredTipCents: 0,
  enteredGiftCents: 0,
  photoId: null,
};

function updateFields(overlay, id, fields) {
  const settlement = overlay.getEntity("settlements", id);
  overlay.updateEntity("settlements", id, deriveTotals({ ...settlement, ...fields }));
}

function setState(overlay, id, fields, { userId, editedAt }) {
  const attribution = { stateChangedById: userId, stateChangedAt: editedAt };
  updateFields(overlay, id, { method: null, paidCents: null, ...attribution, ...fields });
}

function waiveSettlement(overlay, id, mutation) {
  if (overlay.getEntity("settlements", id).state === "open") {
    setState(overlay, id, { state: "waived", method: "gift" }, mutation);
  }
}

/** Only the runner's device has the run's tax and everyone's items; on any other this is a no-op. */
export function recalculateRun(overlay, runId, { userId }) {
  const run = overlay.getEntity("runs", runId);
  if (run?.runnerId !== userId) {
    return;
  }
  const requests = overlay.findEntities("requests", "runId", runId);
  const settlements = recalculateAmounts({
    settlements: overlay.findEntities("settlements", "runId", runId),
    items: requests.flatMap(({ id }) => overlay.findEntities("items", "requestId", id)),
    runnerRequestId: requests.find(({ requesterId }) => requesterId === userId)?.id,
    taxCents: run.taxCents,
  });
  for (const settlement of settlements) {
    if (!shallowEqual(settlement, overlay.getEntity("settlements", settlement.id))) {
      overlay.updateEntity("settlements", settlement.id, settlement);
    }
  }
}

/** On me applies at most once per request, so a settlement that the runner reopened stays open. */
export function applyOnMe(overlay, requestId, mutation) {
  const request = overlay.getEntity("requests", requestId);
  const isOpen = overlay.getEntity("settlements", requestId)?.state === "open";
  const isReceiver = overlay
    .listEntities("onMeRelations")
    .some(({ receiverId }) => receiverId === request?.requesterId);
  if (isOpen && isReceiver && !request.onMe) {
    overlay.updateEntity("requests", requestId, { onMe: true });
    waiveSettlement(overlay, requestId, mutation);
  }
}

function needsSettlement({ surprise, requesterId, runnerId, status }) {
  return !surprise && requesterId !== runnerId && ["open", "delivered"].includes(status);
}

export function openSettlements(overlay, runId, mutation) {
  const requests = overlay
    .findEntities("requests", "runId", runId)
    .filter(needsSettlement)
    .filter(({ id }) => !overlay.getEntity("settlements", id));
  if (requests.length === 0) {
    return;
  }
  for (const { id, runnerId, requesterId } of requests) {
    const ids = { id, requestId: id, runId, runnerId, requesterId };
    overlay.createEntity("settlements", { ...NEW_SETTLEMENT, ...ids });
  }
  recalculateRun(overlay, runId, mutation);
  requests.forEach(({ id }) => applyOnMe(overlay, id, mutation));
}

export function recordPayment(overlay, { requestId, method = "other", paidCents }, mutation) {
  const settlement = overlay.getEntity("settlements", requestId);
  if (!settlement || isAwaitingPrices(settlement)) {
    return;
  }
  const payment = { state: "paid", method, paidCents: paidCents ?? settlement.netCents };
  if (settlement.state === "open" || settlement.balanceCents !== 0) {
    setState(overlay, requestId, payment, mutation);
  } else if (settlement.state === "waived" && payment.paidCents > 0) {
    // The payer had not seen the waiver. The gift stands, so the payment is owed back.
    const gift = { enteredGiftCents: settlement.totalCents, enteredTipCents: 0 };
    setState(overlay, requestId, { ...gift, ...payment }, mutation);
  }
}

function applyAmounts(overlay, update) {
  const settlement = overlay.getEntity("settlements", update.requestId);
  if (settlement.state === "paid") {
    return;
  }
  const {
    itemPrices = [],
    totalOverrideCents = settlement.totalOverrideCents,
    tipCents: enteredTipCents = settlement.enteredTipCents,
    giftCents: enteredGiftCents = settlement.enteredGiftCents,
  } = update;
  itemPrices.forEach(({ id, priceCents }) => overlay.updateEntity("items", id, { priceCents }));
  updateFields(overlay, settlement.id, { totalOverrideCents, enteredTipCents, enteredGiftCents });
}

/** @param {import("../../api/schema").components["schemas"]["SettlementUpdate"]} update */
export function applySettlementUpdate(overlay, update, mutation) {
  const { requestId, state, photoId } = update;
  const settlement = overlay.getEntity("settlements", requestId);
  if (!settlement) {
    return;
  }
  if (state === "open" && settlement.state !== "open") {
    setState(overlay, requestId, { state }, mutation);
  }
  if (photoId !== undefined) {
    updateFields(overlay, requestId, { photoId });
  }
  applyAmounts(overlay, update);
  const isPaid = overlay.getEntity("settlements", requestId).state === "paid";
  if (!isPaid && (state === "open" || "itemPrices" in update || "totalOverrideCents" in update)) {
    recalculateRun(overlay, settlement.runId, mutation);
  }
  if (state === "paid") {
    recordPayment(overlay, update, mutation);
  }
  if (state === "waived") {
    waiveSettlement(overlay, requestId, mutation);
  }
}
