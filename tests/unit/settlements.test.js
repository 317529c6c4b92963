import { array, assert, constantFrom, nat, option, property, record } from "fast-check";

import { MAX_AMOUNT_CENTS } from "../../config/limits";
import { deriveTotals, sumCreditCents } from "../../utils/settlements";

const amount = nat(MAX_AMOUNT_CENTS);
const anySettlement = record({
  runnerId: constantFrom("ana", "rosa"),
  state: constantFrom("open", "waived"),
  itemsCents: amount,
  taxCents: amount,
  totalOverrideCents: option(amount),
  enteredTipCents: amount,
  enteredGiftCents: amount,
}).map(deriveTotals);

test("the net amount is never negative", () => {
  assert(
    property(anySettlement, ({ netCents }) => {
      expect(netCents).toBeGreaterThanOrEqual(0);
    }),
  );
});

test("two users' balances with each other cancel out", () => {
  assert(
    property(array(anySettlement), (settlements) => {
      expect(sumCreditCents(settlements, "ana") + sumCreditCents(settlements, "rosa")).toBe(0);
    }),
  );
});
