import { selectCompletedRunRequests, selectReceiptEntity, selectReceiptItems } from "./selectors";
import { isAwaitingPrices } from "../../utils/settlements";

/**
 * Selects the `{kind, id}` rows of the price form: per unpaid list a "request" row and one "item"
 * row per checked item. `requestId` and `itemIds` narrow it. Compare results with areRowsEqual.
 */
export function selectPriceEntryRows(state, { runId, requestId, itemIds }) {
  return selectCompletedRunRequests(state, runId)
    .filter(({ id }) => !requestId || id === requestId)
    .filter(({ id }) => selectReceiptEntity(state, "settlements", id)?.state !== "paid")
    .flatMap(({ id }) => {
      const itemRows = selectReceiptItems(state, id)
        .filter((item) => item.checked && (!itemIds || itemIds.has(item.id)))
        .map((item) => ({ kind: "item", id: item.id }));
      return itemRows.length > 0 ? [{ kind: "request", id }, ...itemRows] : [];
    });
}

export function areRowsEqual(first, second) {
  return first.length === second.length && first.every(({ id }, index) => id === second[index].id);
}

const selectHasTax = (state, runId) => selectReceiptEntity(state, "runs", runId)?.taxCents > 0;

/** Selects a Set of the items whose missing price blocks a payment or the sharing of tax. */
export function selectUnpricedItemIds(state, runId) {
  const hasTax = selectHasTax(state, runId);
  const requests = selectCompletedRunRequests(state, runId).filter(({ id }) => {
    const settlement = selectReceiptEntity(state, "settlements", id);
    return (
      !settlement || (hasTax ? settlement.missingPriceCount > 0 : isAwaitingPrices(settlement))
    );
  });
  const items = requests.flatMap(({ id }) => selectReceiptItems(state, id));
  const unpricedItems = items.filter(({ checked, priceCents }) => checked && priceCents === null);
  return new Set(unpricedItems.map(({ id }) => id));
}

/** Selects whether missing prices keep the run's tax off a settlement that would include it. */
export function selectIsTaxAwaitingPrices(state, runId) {
  const hasItemizedOpenSettlement = selectCompletedRunRequests(state, runId)
    .map(({ id }) => selectReceiptEntity(state, "settlements", id))
    .some((settlement) => settlement?.state === "open" && settlement.totalOverrideCents === null);
  return (
    hasItemizedOpenSettlement &&
    selectHasTax(state, runId) &&
    selectUnpricedItemIds(state, runId).size > 0
  );
}
