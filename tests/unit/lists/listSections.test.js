import { groupEntriesByStore } from "../../../utils/listSections";

test("sorts stores by name, merges spellings and puts untagged entries last", () => {
  const entries = [null, "La Esquina", "Aldi", "la esquina"].map((storeTag) => ({
    text: "Milk",
    storeTag,
  }));

  const storeTags = groupEntriesByStore(entries).map((section) => section.storeTag);

  expect(storeTags).toEqual(["Aldi", "La Esquina", null]);
});

test("sorts a store's entries by category, whether or not they are checked", () => {
  const entries = [{ text: "Milk" }, { text: "Limes", done: true }, { text: "Spinach" }];

  const [section] = groupEntriesByStore(entries);

  expect(section.entries.map((entry) => entry.text)).toEqual(["Limes", "Spinach", "Milk"]);
});
