import { addImpliedChanges } from "../../../utils/itemChanges";

const PROPOSED_ITEM = { checked: false, soldOut: true, proposalText: "Duck eggs" };

function applyChanges(item, changes) {
  return { ...item, ...addImpliedChanges(item, changes) };
}

test("checking an ordinary item changes no other field", () => {
  expect(addImpliedChanges({ soldOut: false }, { checked: true })).toEqual({ checked: true });
});

test.each([{ soldOut: true }, { proposalText: "Duck eggs" }])(
  "%j leaves the item unchecked and sold out",
  (changes) => {
    expect(applyChanges({ checked: true }, changes)).toMatchObject({
      checked: false,
      soldOut: true,
    });
  },
);

test("a substitute checks the item and withdraws the proposal", () => {
  expect(applyChanges(PROPOSED_ITEM, { substituteText: "Tofu" })).toMatchObject({
    checked: true,
    soldOut: false,
    proposalText: null,
  });
});

test.each([
  ["accepted", "Duck eggs"],
  ["declined", null],
])("checking an item whose proposal was %s substitutes %j", (proposalStatus, expectedText) => {
  const item = applyChanges({ ...PROPOSED_ITEM, proposalStatus }, { checked: true });

  expect(item.substituteText).toBe(expectedText);
});

test("unchecking clears the substitute", () => {
  const item = applyChanges({ checked: true, substituteText: "Tofu" }, { checked: false });

  expect(item.substituteText).toBeNull();
});
