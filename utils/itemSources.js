import { normalizeForMatching } from "./text";

const getSourceId = (item) => item.listEntryId ?? item.boardPinId;

/**
 * Links each typed item to the offered entry or pin that has its text, so that the item claims it
 * and completes it on delivery. An entry or pin is linked to at most one of `items`.
 */
export function linkItemSources(items, { taggedEntries, untaggedEntries, pins }) {
  const linkedIds = new Set(items.map(getSourceId));
  const sourcesByText = new Map(
    [
      ...pins.map(({ id, text }) => ({ text, boardPinId: id })),
      ...[...untaggedEntries, ...taggedEntries].map(({ id, text }) => ({ text, listEntryId: id })),
    ].map(({ text, ...source }) => [normalizeForMatching(text), source]),
  );

  return items.map((item) => {
    const source = sourcesByText.get(normalizeForMatching(item.text));
    if (getSourceId(item) || !source || linkedIds.has(getSourceId(source))) {
      return item;
    }
    linkedIds.add(getSourceId(source));
    return { ...item, ...source };
  });
}
