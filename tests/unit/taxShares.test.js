import { array, assert, nat, option, property, record } from "fast-check";

import { MAX_AMOUNT_CENTS } from "../../config/limits";
import { sumCents } from "../../utils/money";
import { calculateTaxShares } from "../../utils/taxShares";

const amount = nat(MAX_AMOUNT_CENTS);
const requesterList = array(
  record({ spentCents: amount, fixedShareCents: option(amount, { freq: 2 }) }),
);

const buildParticipant = (spentCents) => ({ spentCents, fixedShareCents: null });

test.each([
  [700, [6000, 3000, 1000], [420, 210, 70]],
  [100, [500, 500, 500], [34, 33, 33]],
])("shares a tax of %i over %j as %j", (taxCents, subtotals, expectedShares) => {
  expect(calculateTaxShares(taxCents, subtotals.map(buildParticipant))).toEqual(expectedShares);
});

test("the runner covers the share of a requester who paid before tax was entered", () => {
  const paidRequester = { spentCents: 1000, fixedShareCents: 0 };
  const participants = [buildParticipant(0), paidRequester, buildParticipant(1000)];

  expect(calculateTaxShares(120, participants)).toEqual([60, 0, 60]);
});

test("the runner covers all tax while what anyone spent is unknown", () => {
  expect(calculateTaxShares(400, [0, 1000, null].map(buildParticipant))).toEqual([400, 0, 0]);
});

test("tax shares add up to the cent", () => {
  assert(
    property(amount, amount, requesterList, (unfixedCents, runnerCents, requesters) => {
      const taxCents = unfixedCents + sumCents(requesters.map((entry) => entry.fixedShareCents));

      const shares = calculateTaxShares(taxCents, [buildParticipant(runnerCents), ...requesters]);

      expect(sumCents(shares)).toBe(taxCents);
    }),
  );
});

test("no tax share is negative", () => {
  assert(
    property(amount, amount, requesterList, (taxCents, runnerCents, requesters) => {
      const shares = calculateTaxShares(taxCents, [buildParticipant(runnerCents), ...requesters]);

      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
    }),
  );
});
