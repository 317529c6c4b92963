import { applySettlementUpdate, recalculateRun, recordPayment } from "./optimistic";
import { selectReceiptEntity } from "./selectors";
import { patchRun } from "../../api/runs";
import {
  deleteOnMe,
  patchOwnPrices,
  postPayment,
  postSettlement,
  putOnMe,
} from "../../api/settlements";
import { isRunnerRequest } from "../../utils/runs";
import { defineMutation } from "../sync/defineMutation";
import { selectEntity } from "../sync/selectors";

const enqueueSettlementUpdate = defineMutation({
  type: "settlements/update",
  buildRequest: ({ update }) => postSettlement(update),
  applyOptimistically(overlay, { update, archivedSettlement }, mutation) {
    if (archivedSettlement) {
      overlay.createEntity("settlements", archivedSettlement);
    }
    applySettlementUpdate(overlay, update, mutation);
  },
  getResponseEntities: ({ items, relatedSettlements, ...settlement }) => ({
    items,
    settlements: [settlement, ...relatedSettlements],
  }),
  getScopeIds: ({ runId }) => [runId],
});

/** @param {import("../../api/schema").components["schemas"]["SettlementUpdate"]} update */
export function updateSettlement(update) {
  return (dispatch, getState) => {
    const settlement = selectReceiptEntity(getState(), "settlements", update.requestId);
    if (settlement) {
      const isArchived = !selectEntity(getState(), "settlements", settlement.id);
      const archivedSettlement = isArchived ? settlement : undefined;
      dispatch(enqueueSettlementUpdate({ runId: settlement.runId, update, archivedSettlement }));
    }
  };
}

/** Payload: the result of `buildPayment`. */
export const createPayment = defineMutation({
  type: "settlements/createPayment",
  buildRequest: ({ method, settlements }) => postPayment({ method, settlements }),
  applyOptimistically(overlay, { method, settlements }, mutation) {
    settlements.forEach((payment) => recordPayment(overlay, { ...payment, method }, mutation));
  },
  getResponseEntities: (entities) => entities,
  getScopeIds: ({ runIds }) => runIds,
});

const updateOwnPrices = defineMutation({
  type: "settlements/updateOwnPrices",
  buildRequest: ({ runId, itemPrices }) => patchOwnPrices(runId, { itemPrices }),
  applyOptimistically(overlay, { runId, itemPrices }, mutation) {
    itemPrices.forEach(({ id, priceCents }) => overlay.updateEntity("items", id, { priceCents }));
    recalculateRun(overlay, runId, mutation);
  },
  getResponseEntities: (entities) => entities,
  getScopeIds: ({ runId }) => [runId],
});

/** Sets the price of an item whose run is done. */
export function setItemPrice({ id, requestId }, priceCents) {
  return (dispatch, getState) => {
    const request = selectReceiptEntity(getState(), "requests", requestId);
    const itemPrices = [{ id, priceCents }];
    if (request && isRunnerRequest(request)) {
      dispatch(updateOwnPrices({ runId: request.runId, itemPrices }));
    } else {
      dispatch(updateSettlement({ requestId, itemPrices }));
    }
  };
}

// No getResponseEntities: the sync that follows brings the new tax shares.
export const setRunTax = defineMutation({
  type: "settlements/setRunTax",
  buildRequest: ({ runId, taxCents }) => patchRun(runId, { taxCents }),
  applyOptimistically(overlay, { runId, taxCents }, mutation) {
    overlay.updateEntity("runs", runId, { taxCents });
    recalculateRun(overlay, runId, mutation);
  },
  getScopeIds: ({ runId }) => [runId],
});

function findOnMeRelation(overlay, userId) {
  return overlay.listEntities("onMeRelations").find(({ receiverId }) => receiverId === userId);
}

export const enableOnMe = defineMutation({
  type: "settlements/enableOnMe",
  buildRequest: ({ receiverId }) => putOnMe(receiverId),
  applyOptimistically(overlay, { receiverId }, { id, userId }) {
    if (!findOnMeRelation(overlay, receiverId)) {
      overlay.createEntity("onMeRelations", { id, giverId: userId, receiverId });
    }
  },
  getResponseEntities: (relation) => ({ onMeRelations: [relation] }),
  getScopeIds: ({ receiverId }) => [receiverId],
});

export const disableOnMe = defineMutation({
  type: "settlements/disableOnMe",
  buildRequest: ({ receiverId }) => deleteOnMe(receiverId),
  applyOptimistically(overlay, { receiverId }) {
    const relation = findOnMeRelation(overlay, receiverId);
    if (relation) {
      overlay.deleteEntity("onMeRelations", relation.id);
    }
  },
  getResponseEntities: () => ({}),
  getScopeIds: ({ receiverId }) => [receiverId],
});
