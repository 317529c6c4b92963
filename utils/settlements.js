/** The money rules, mirrored from server/totealong/runs/settlements so that they work offline. */
import { sumCents } from "./money";
import { calculateTaxShares } from "./taxShares";

/** @typedef {import("../api/schema").components["schemas"]["SettlementResponse"]} Settlement */

export function isAwaitingPrices({ state, missingPriceCount }) {
  return state === "open" && missingPriceCount > 0;
}

export function getCounterpartyId({ runnerId, requesterId }, userId) {
  return runnerId === userId ? requesterId : runnerId;
}

export function isPayable(settlement) {
  return settlement.payeeId !== null && !isAwaitingPrices(settlement);
}

/** Returns what is owed to `userId` on `settlements`, less what `userId` owes on them. */
export function sumCreditCents(settlements, userId) {
  return sumCents(
    settlements.map(({ runnerId, balanceCents }) =>
      runnerId === userId ? balanceCents : -balanceCents,
    ),
  );
}

/** Returns the payload of `createPayment`, with the net amounts as they are now. */
export function buildPayment(settlements, method) {
  return {
    method,
    runIds: settlements.map(({ runId }) => runId),
    settlements: settlements.map(({ id, netCents }) => ({ requestId: id, paidCents: netCents })),
  };
}

/** Returns the `{status, amountCents}` that stand for `settlements` in a list. */
export function summarizeSettlements(settlements, userId) {
  if (settlements.some(isAwaitingPrices)) {
    return { status: "awaitingPrices" };
  }
  if (settlements.some(isPayable)) {
    const creditCents = sumCreditCents(settlements, userId);
    return { status: creditCents < 0 ? "debt" : "credit", amountCents: Math.abs(creditCents) };
  }
  const states = settlements.map(({ state }) => state);
  return {
    status: ["paid", "waived"].find((state) => states.includes(state)),
    amountCents: sumCents(settlements.map(({ netCents }) => netCents)),
  };
}

export function getCheckedPrices(items) {
  return items.filter(({ checked }) => checked).map(({ priceCents }) => priceCents);
}

function getPayeeId(settlement, balanceCents) {
  if (isAwaitingPrices(settlement) || balanceCents > 0) {
    return settlement.runnerId;
  }
  return balanceCents < 0 ? settlement.requesterId : null;
}

/**
 * Returns `settlement` with its total, tip, gift, net, balance and payee up to date.
 *
 * @returns {Settlement}
 */
export function deriveTotals(settlement) {
  const isWaived = settlement.state === "waived";
  const totalCents = settlement.totalOverrideCents ?? settlement.itemsCents + settlement.taxCents;
  const tipCents = isWaived ? 0 : settlement.enteredTipCents;
  const giftCents = isWaived ? totalCents : settlement.enteredGiftCents;
  const netCents = Math.max(totalCents + tipCents - giftCents, 0);
  const balanceCents = netCents - (settlement.paidCents ?? 0);
  const payeeId = getPayeeId(settlement, balanceCents);
  return { ...settlement, totalCents, tipCents, giftCents, netCents, balanceCents, payeeId };
}

/** Returns null if a price is missing and no total override replaces it. */
function getSpentCents(prices, overrideCents = null) {
  if (!prices.includes(null)) {
    return sumCents(prices);
  }
  return overrideCents === null ? null : Math.max(overrideCents, sumCents(prices));
}

/**
 * Returns all `settlements` of one run with subtotals and tax shares derived from `items`.
 *
 * @returns {Settlement[]}
 */
export function recalculateAmounts({ settlements, items, runnerRequestId, taxCents }) {
  const getPrices = (id) => getCheckedPrices(items.filter(({ requestId }) => requestId === id));
  // The server uses the same order, so both give a tied cent to the same person.
  const entries = [...settlements]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((settlement) => ({ settlement, prices: getPrices(settlement.id) }));
  const [, ...taxShares] = calculateTaxShares(taxCents, [
    { spentCents: getSpentCents(getPrices(runnerRequestId)), fixedShareCents: null },
    ...entries.map(({ settlement, prices }) => ({
      spentCents: getSpentCents(prices, settlement.totalOverrideCents),
      fixedShareCents: settlement.state === "paid" ? settlement.taxCents : null,
    })),
  ]);

  return entries.map(({ settlement, prices }, index) => {
    const hasOverride = settlement.totalOverrideCents !== null;
    return deriveTotals({
      ...settlement,
      itemsCents: sumCents(prices),
      missingPriceCount: hasOverride ? 0 : prices.filter((price) => price === null).length,
      taxCents: taxShares[index],
    });
  });
}
