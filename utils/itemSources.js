import { normalizeForMatching } from "./text";

/** Returns the id of the list entry or pin that `item` claims, if any. */
export function getItemSourceId(item) {
  return item.listEntryId ?? item.boardPinId;
}

/**
 * Links each typed item to the offered entry or pin that has its text, so that the item claims it
 * and completes it on delivery. An entry or pin is linked to at most one of `items`.
 */
export function linkItemSources(items, { taggedEntries, untaggedEntries, pins }) {
  const linkedIds = new Set(items.map(getItemSourceId));
  const sourcesByText = new Map(
    [
      ...pins.map(({ id, text }) => ({ text, boardPinId: id })),
      ...[...untaggedEntries, ...taggedEntries].map(({ id, text }) => ({ text, listEntryId: id })),
    ].map(({ text, ...source }) => [normalizeForMatching(text), source]),
  );

  return items.map((item) => {
    const source = sourcesByText.get(normalizeForMatching(item.text));
    if (getItemSourceId(item) || !source || linkedIds.has(getItemSourceId(source))) {
      return item;
    }
    linkedIds.add(getItemSourceId(source));
    return { ...item, ...source };
  });
}
