import { sumCents } from "./money";

/** An item is resolved once it is checked, or sold out with no replacement left to pick up. */
export function isItemResolved(item) {
  return item.checked || (item.soldOut && !["pending", "accepted"].includes(item.proposalStatus));
}

export function getItemTotals(items) {
  const checkedItems = items.filter((item) => item.checked);
  return {
    itemCount: items.length,
    checkedCount: checkedItems.length,
    resolvedCount: items.filter(isItemResolved).length,
    totalCents: sumCents(checkedItems.map((item) => item.priceCents)),
  };
}
