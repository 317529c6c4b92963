import { isTaggedFor } from "./storeTag";
import { countCharacters, normalizeForMatching } from "./text";
import { MAX_ITEM_TEXT_LENGTH, MAX_STORE_NAME_LENGTH } from "../config/limits";

/** @typedef {{text: string, storeTag?: string | null}} EntryDraft A list entry or pin to be saved. */

/** Returns `{field, code, details}` for the first field of `draft` that is invalid, or null. */
export function findEntryDraftError({ text, storeTag }) {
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
function findDuplicate(candidates, storeTag) {
  const matches = candidates.filter(
    (candidate) => !storeTag || !candidate.storeTag || isTaggedFor(candidate, storeTag),
  );
  return matches.find((match) => !match.done) ?? matches[0];
}

/**
 * Determines how to put `drafts` on a list of `entries` without duplicates. An open duplicate takes
 * the draft's tag if it has none. A checked duplicate is replaced rather than unchecked, because a
 * partner may clear it before this change reaches the server.
 *
 * @param {EntryDraft[]} drafts
 * @returns {{newDrafts: EntryDraft[], replacedIds: string[], tagUpdates: {id: string, storeTag: string}[]}}
 */
export function planListAdditions(entries, drafts) {
  const candidatesByText = new Map();
  const plan = { newDrafts: [], replacedIds: [], tagUpdates: [] };

  function getCandidates(text) {
    const key = normalizeForMatching(text);
    if (!candidatesByText.has(key)) {
      candidatesByText.set(key, []);
    }
    return candidatesByText.get(key);
  }

  function addDraft(draft) {
    plan.newDrafts.push(draft);
    getCandidates(draft.text).push(draft);
  }

  entries.forEach((entry) => getCandidates(entry.text).push({ ...entry }));
  for (const { text, storeTag = null } of drafts) {
    const duplicate = findDuplicate(getCandidates(text), storeTag);
    if (!duplicate) {
      addDraft({ text: text.trim(), storeTag });
    } else if (duplicate.done) {
      plan.replacedIds.push(duplicate.id);
      addDraft({ text: duplicate.text, storeTag: storeTag ?? duplicate.storeTag });
    } else if (storeTag && !duplicate.storeTag) {
      duplicate.storeTag = storeTag;
      if (duplicate.id) {
        plan.tagUpdates.push({ id: duplicate.id, storeTag });
      }
    }
  }
  return plan;
}
