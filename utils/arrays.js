/** A fallback with a stable identity, for selectors. */
export const EMPTY_ARRAY = Object.freeze([]);

/** Like Object.groupBy, which Node 20 lacks. */
export function groupBy(elements, getKey) {
  const groups = {};
  for (const element of elements) {
    const key = getKey(element);
    groups[key] ??= [];
    groups[key].push(element);
  }
  return groups;
}

/** Returns `elements` without `element` if they include it, and otherwise with it appended. */
export function toggleElement(elements, element) {
  return elements.includes(element)
    ? elements.filter((candidate) => candidate !== element)
    : [...elements, element];
}
