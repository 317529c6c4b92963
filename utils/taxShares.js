import { sumCents } from "./money";

/** Splits `totalCents` in proportion to `weights` by largest remainder; ties go to the lower index. */
function allocateCents(totalCents, weights) {
  const weightSum = sumCents(weights);
  if (weightSum === 0) {
    return weights;
  }
  const shares = weights.map((weight) => Math.floor((totalCents * weight) / weightSum));
  const getRemainder = (index) => (totalCents * weights[index]) % weightSum;
  const roundedUpIndexes = [...weights.keys()]
    .sort((first, second) => getRemainder(second) - getRemainder(first) || first - second)
    .slice(0, totalCents - sumCents(shares));
  return shares.map((share, index) => (roundedUpIndexes.includes(index) ? share + 1 : share));
}

/**
 * Returns each participant's share of `taxCents`. `participants[0]` is the runner. Fixed shares
 * stay. No other requester exceeds their proportional share, which is zero until every `spentCents`
 * is known. The runner covers the remainder. Mirrors server/totealong/runs/settlements/tax_shares.py.
 *
 * @param {number} taxCents
 * @param {{spentCents: number | null, fixedShareCents: number | null}[]} participants
 */
export function calculateTaxShares(taxCents, participants) {
  const fixedShares = participants.map(({ fixedShareCents }) => fixedShareCents);
  const isFullyPriced = participants.every(({ spentCents }) => spentCents !== null);
  const weights = participants.map(({ spentCents }) => (isFullyPriced ? spentCents : 0));
  const maxShares = allocateCents(taxCents, weights).map((share, index) =>
    fixedShares[index] === null ? share : 0,
  );
  const unfixedCents = Math.max(taxCents - sumCents(fixedShares), 0);
  const shares = allocateCents(Math.min(unfixedCents, sumCents(maxShares)), maxShares);
  shares[0] += unfixedCents - sumCents(shares);
  return shares.map((share, index) => fixedShares[index] ?? share);
}
