import { planListAdditions } from "../../../utils/entryDrafts";

const APPLES = { id: "apples", text: "Apples", storeTag: null, done: false };

test("adds nothing for a text that is already open", () => {
  expect(planListAdditions([APPLES], [{ text: "apples " }])).toEqual({
    newDrafts: [],
    replacedIds: [],
    tagUpdates: [],
  });
});

test("replaces a checked entry with the same text", () => {
  expect(planListAdditions([{ ...APPLES, done: true }], [{ text: "apples " }])).toEqual({
    newDrafts: [{ text: "Apples", storeTag: null }],
    replacedIds: ["apples"],
    tagUpdates: [],
  });
});

test("leaves a checked entry alone when an open one has the same text", () => {
  const entries = [{ ...APPLES, id: "checked", done: true }, APPLES];

  expect(planListAdditions(entries, [{ text: "Apples" }]).newDrafts).toEqual([]);
});

test("adds a text that is repeated among the drafts once", () => {
  const { newDrafts } = planListAdditions([], [{ text: "Salt" }, { text: "salt" }]);

  expect(newDrafts).toEqual([{ text: "Salt", storeTag: null }]);
});

test("tags an untagged entry with the same text", () => {
  const { tagUpdates } = planListAdditions([APPLES], [{ text: "apples", storeTag: "Aldi" }]);

  expect(tagUpdates).toEqual([{ id: "apples", storeTag: "Aldi" }]);
});

test("adds the same text for a different store", () => {
  const draft = { text: "Apples", storeTag: "Costco" };

  expect(planListAdditions([{ ...APPLES, storeTag: "Aldi" }], [draft]).newDrafts).toEqual([draft]);
});
