import { getItemCategory } from "./itemCategory";
import { CATEGORY_ORDER } from "../config/products";

/**
 * An item's slot in the runner's checklist. It outlives the item, so a removal shifts no rows.
 *
 * @typedef {object} ChecklistEntry
 * @property {string} itemId
 * @property {string} text
 * @property {string} category
 * @property {string} requestId
 * @property {string} requesterId
 * @property {boolean} isNew The runner had not seen the item when the entry was created.
 * @property {number} batchIndex 0 for sorted entries, then one more for each later addition.
 */

/** Returns `entries` followed by one new batch with the `items` that have no entry yet. */
export function appendEntries(entries, items, requests) {
  const knownItemIds = new Set(entries.map((entry) => entry.itemId));
  const batchIndex = entries.length === 0 ? 0 : entries.at(-1).batchIndex + 1;

  function createEntry({ id, text, position, requestId, surprise, pendingSync }) {
    const { requesterId, runnerId, seenItemCount } = requests.find(
      (request) => request.id === requestId,
    );
    const isAddedByRunner = surprise || pendingSync || requesterId === runnerId;
    const isNew = !isAddedByRunner && position >= seenItemCount;
    const category = getItemCategory(text);
    return { itemId: id, text, category, requestId, requesterId, isNew, batchIndex };
  }

  return [...entries, ...items.filter((item) => !knownItemIds.has(item.id)).map(createEntry)];
}

function getSectionRank({ category }) {
  return category ? CATEGORY_ORDER.indexOf(category) : CATEGORY_ORDER.length;
}

/** Groups batch 0 by `grouping`. Each later batch follows in its own sections, one per request. */
function buildSections(entries, grouping) {
  const sectionsByKey = new Map();
  for (const entry of entries) {
    const category = grouping === "category" && entry.batchIndex === 0 ? entry.category : null;
    const key = category ?? `${entry.batchIndex}:${entry.requestId}`;
    if (!sectionsByKey.has(key)) {
      sectionsByKey.set(key, { key, category, entries: [] });
    }
    sectionsByKey.get(key).entries.push(entry);
  }
  return [...sectionsByKey.values()].sort(
    (first, second) => getSectionRank(first) - getSectionRank(second),
  );
}

/** Returns list rows: `{key, section}` for a header and `{key, entry, ...}` for an item. */
export function buildChecklistRows(entries, grouping) {
  return buildSections(entries, grouping).flatMap((section) => [
    { key: section.key, section },
    ...section.entries.map((entry) => ({
      key: entry.itemId,
      entry,
      showsRequester: Boolean(section.category),
      isLast: entry === section.entries.at(-1),
    })),
  ]);
}

/** Returns whether a later batch has entries that belong in another section. */
export function hasUnsortedEntries(entries, grouping) {
  if (grouping === "category") {
    return entries.some((entry) => entry.batchIndex > 0);
  }
  const requestCount = new Set(entries.map((entry) => entry.requestId)).size;
  return buildSections(entries, grouping).length > requestCount;
}
