import { array, assert, constantFrom, integer, nat, option, property, record } from "fast-check";

import { MAX_AMOUNT_CENTS } from "../../config/limits";
import { sumCents } from "../../utils/money";
import { deriveTotals, sumCreditCents } from "../../utils/settlements";
import { calculateTaxShares } from "../../utils/taxShares";

const amount = nat(MAX_AMOUNT_CENTS);
const participantList = array(
  record({ spentCents: amount, fixedShareCents: option(amount, { freq: 2 }) }),
);
const anySettlement = record({
  runnerId: constantFrom("ana", "rosa"),
  state: constantFrom("open", "waived"),
  itemsCents: amount,
  taxCents: amount,
  totalOverrideCents: option(amount),
  enteredTipCents: amount,
  enteredGiftCents: amount,
}).map(deriveTotals);

const buildParticipant = (spentCents) => ({ spentCents, fixedShareCents: null });

test.each([
  [700, [6000, 3000, 1000], [420, 210, 70]],
  [100, [500, 500, 500], [34, 33, 33]],
])("shares a tax of %i over %j as %j", (taxCents, subtotals, expectedShares) => {
  expect(calculateTaxShares(taxCents, subtotals.map(buildParticipant))).toEqual(expectedShares);
});

test("tax shares add up to the cent", () => {
  const positiveAmount = integer({ min: 1, max: MAX_AMOUNT_CENTS });
  assert(
    property(amount, participantList, positiveAmount, (unfixedCents, participants, spentCents) => {
      const taxCents = unfixedCents + sumCents(participants.map((entry) => entry.fixedShareCents));

      const shares = calculateTaxShares(taxCents, [...participants, buildParticipant(spentCents)]);

      expect(sumCents(shares)).toBe(taxCents);
    }),
  );
});

test("no tax share is negative", () => {
  assert(
    property(amount, participantList, (taxCents, participants) => {
      expect(Math.min(...calculateTaxShares(taxCents, participants))).toBeGreaterThanOrEqual(0);
    }),
  );
});

test("the net amount is never negative", () => {
  assert(
    property(anySettlement, ({ netCents }) => {
      expect(netCents).toBeGreaterThanOrEqual(0);
    }),
  );
});

test("two people's balances with each other cancel out", () => {
  assert(
    property(array(anySettlement), (settlements) => {
      expect(sumCreditCents(settlements, "ana") + sumCreditCents(settlements, "rosa")).toBe(0);
    }),
  );
});
