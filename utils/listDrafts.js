import { isTaggedFor } from "./storeTag";
import { countCharacters, normalizeForMatching } from "./text";
import { MAX_ITEM_TEXT_LENGTH, MAX_STORE_NAME_LENGTH } from "../config/limits";

/** @typedef {{text: string, storeTag?: string | null}} Draft A list entry or pin to be saved. */

/** Returns `{field, code, details}` for the first field of `draft` that is invalid, or null. */
export function validateDraft({ text, storeTag }) {
  if (!text) {
    return { field: "text", code: "listTextMissing" };
  }
  if (countCharacters(text) > MAX_ITEM_TEXT_LENGTH) {
    return { field: "text", code: "listTextTooLong", details: { limit: MAX_ITEM_TEXT_LENGTH } };
  }
  if (storeTag && countCharacters(storeTag) > MAX_STORE_NAME_LENGTH) {
    return {
      field: "storeTag",
      code: "storeTagTooLong",
      details: { limit: MAX_STORE_NAME_LENGTH },
    };
  }
  return null;
}

/** The same text for two different stores is not a duplicate. An open match is preferred. */
function findDuplicate(candidates, { storeTag }) {
  const matches = candidates.filter(
    (candidate) => !storeTag || !candidate.storeTag || isTaggedFor(candidate, storeTag),
  );
  return matches.find((match) => !match.done) ?? matches[0];
}

/**
 * Determines how to put `drafts` on a list of `entries` without duplicates. A duplicate unchecks
 * the existing entry, and gives it the draft's tag if it has none.
 *
 * @param {Draft[]} drafts
 * @returns {{newDrafts: Draft[], updates: {id: string, done?: false, storeTag?: string}[]}}
 */
export function planListAdditions(entries, drafts) {
  const candidatesByText = new Map();
  const newDrafts = [];
  const updatesById = {};

  function getCandidates(text) {
    const key = normalizeForMatching(text);
    if (!candidatesByText.has(key)) {
      candidatesByText.set(key, []);
    }
    return candidatesByText.get(key);
  }

  entries.forEach((entry) => getCandidates(entry.text).push({ ...entry }));
  for (const { text, storeTag = null } of drafts) {
    const draft = { text: text.trim(), storeTag };
    const duplicate = findDuplicate(getCandidates(text), draft);
    if (!duplicate) {
      newDrafts.push(draft);
      getCandidates(text).push(draft);
      continue;
    }
    const changes = {
      ...(duplicate.done && { done: false }),
      ...(storeTag && !duplicate.storeTag && { storeTag }),
    };
    Object.assign(duplicate, changes);
    if (duplicate.id && Object.keys(changes).length > 0) {
      updatesById[duplicate.id] = { id: duplicate.id, ...updatesById[duplicate.id], ...changes };
    }
  }
  return { newDrafts, updates: Object.values(updatesById) };
}
