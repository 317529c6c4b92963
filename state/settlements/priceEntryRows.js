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

/** Selects a Set of the items whose missing price blocks a payment or skews the runner's tax share. */
export function selectUnpricedItemIds(state, runId) {
  const requests = selectCompletedRunRequests(state, runId).filter(({ id }) => {
    const settlement = selectReceiptEntity(state, "settlements", id);
    return !settlement || isAwaitingPrices(settlement);
  });
  const items = requests.flatMap(({ id }) => selectReceiptItems(state, id));
  const unpricedItems = items.filter(({ checked, priceCents }) => checked && priceCents === null);
  return new Set(unpricedItems.map(({ id }) => id));
}
