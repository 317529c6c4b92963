import { assert, nat, property } from "fast-check";

import { MAX_AMOUNT_CENTS } from "../../config/limits";
import { formatCents, formatDecimalAmount, parsePriceCents } from "../../utils/money";

test.each([
  ["2.49", 249],
  ["2,49", 249],
  ["$2.49", 249],
  [" $ 2.49 ", 249],
  ["2,49 $", 249],
  ["2", 200],
  ["2.", 200],
  [".5", 50],
  ["0", 0],
  ["1,234", 123400],
  ["1,234.50", 123450],
  ["1.234,50", 123450],
])("parses %j as %i cents", (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

test.each(["-1", "abc", "1.2345", "1.234", "0,499", "1e3", "1 2", "1.2.3", ".", "$", ""])(
  "rejects %j as a price",
  (text) => {
    expect(parsePriceCents(text)).toBeNull();
  },
);

test("formats cents as dollars with a thousands separator", () => {
  expect(formatCents(123450)).toBe("$1,234.50");
});

test.each([formatCents, formatDecimalAmount])("parses back the output of %p", (formatAmount) => {
  assert(
    property(nat(MAX_AMOUNT_CENTS), (cents) => {
      expect(parsePriceCents(formatAmount(cents))).toBe(cents);
    }),
  );
});
