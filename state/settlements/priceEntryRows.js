import { selectCompletedRunRequests, selectReceiptEntity, selectReceiptItems } from "./selectors";
import { isAwaitingPrices } from "../../utils/settlements";

/**
 * Selects the `{kind, id}` rows of the price form: per unpaid list a "request" row and one "item"
 * row per checked item. With `requestId`, only that list. Compare results with areRowsEqual.
 */
export function selectPriceEntryRows(state, { runId, requestId }) {
  return selectCompletedRunRequests(state, runId)
    .filter(({ id }) => !requestId || id === requestId)
    .filter(({ id }) => selectReceiptEntity(state, "settlements", id)?.state !== "paid")
    .flatMap(({ id }) => {
      const itemRows = selectReceiptItems(state, id)
        .filter((item) => item.checked)
        .map((item) => ({ kind: "item", id: item.id }));
      return itemRows.length > 0 ? [{ kind: "request", id }, ...itemRows] : [];
    });
}

export function areRowsEqual(first, second) {
  return first.length === second.length && first.every(({ id }, index) => id === second[index].id);
}

/** Selects the id of the first item row whose missing price keeps a settlement from being paid. */
export function selectFirstMissingPriceId(state, rows) {
  return rows.find(({ id }) => {
    const item = selectReceiptEntity(state, "items", id);
    const settlement = selectReceiptEntity(state, "settlements", item?.requestId);
    return item?.priceCents === null && settlement && isAwaitingPrices(settlement);
  })?.id;
}
