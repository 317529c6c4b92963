import { weakMapMemoize } from "@reduxjs/toolkit";

import { getItemCategory } from "./itemCategory";
import { normalizeForMatching } from "./text";
import { CATEGORY_ORDER } from "../config/products";

// Memoized per entry object, so that checking one entry does not classify the whole list again.
const getSortKeys = weakMapMemoize((entry) => ({
  storeKey: normalizeForMatching(entry.storeTag ?? ""),
  categoryIndex: CATEGORY_ORDER.indexOf(getItemCategory(entry.text)),
}));

function compareSections(first, second) {
  return Number(!first.storeTag) - Number(!second.storeTag) || first.key.localeCompare(second.key);
}

/**
 * Groups `entries` by store, untagged last, and sorts each group by category. `done` does not
 * affect the order, so a row never moves when it is checked.
 *
 * @returns {{key: string, storeTag: string | null, entries: object[]}[]}
 */
export function groupEntriesByStore(entries) {
  const sections = new Map();
  for (const entry of entries) {
    const key = getSortKeys(entry).storeKey;
    if (!sections.has(key)) {
      sections.set(key, { key, storeTag: entry.storeTag, entries: [] });
    }
    sections.get(key).entries.push(entry);
  }
  for (const section of sections.values()) {
    section.entries.sort(
      (first, second) => getSortKeys(first).categoryIndex - getSortKeys(second).categoryIndex,
    );
  }
  return [...sections.values()].sort(compareSections);
}
