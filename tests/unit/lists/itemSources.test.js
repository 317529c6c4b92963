import { linkItemSources } from "../../../utils/itemSources";

const OFFERS = {
  taggedEntries: [],
  untaggedEntries: [{ id: "apples", text: "Apples" }],
  pins: [{ id: "tape", text: "Tape" }],
};

test.each([
  ["apples", { listEntryId: "apples" }],
  ["TAPE", { boardPinId: "tape" }],
  ["Pears", {}],
])("links the typed item %j to %j", (text, expectedSource) => {
  expect(linkItemSources([{ text }], OFFERS)).toEqual([{ text, ...expectedSource }]);
});

test.each([[{ text: "Apples" }], [{ text: "Apples", listEntryId: "apples" }]])(
  "does not link a second item to the entry of %j",
  (firstItem) => {
    const [, secondItem] = linkItemSources([firstItem, { text: "apples" }], OFFERS);

    expect(secondItem).toEqual({ text: "apples" });
  },
);
