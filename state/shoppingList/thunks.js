import { createListEntries, deleteListEntries, updateListEntry } from "./mutations";
import { selectListEntries, selectOpenEntries } from "./selectors";
import { MAX_OPEN_LIST_ENTRIES } from "../../config/limits";
import { planListAdditions, findEntryDraftError } from "../../utils/entryDrafts";
import { addItems } from "../runs/mutations";

/** Creates an entry for each of `drafts`. Undo passes deleted entries, which get new ids. */
export function createEntriesFromDrafts(drafts) {
  return (dispatch, _getState, { services }) => {
    const entries = drafts.map(({ text, storeTag, done }) => ({
      id: services.system.createId(),
      text,
      storeTag,
      ...(done && { done }),
    }));
    if (entries.length > 0) {
      dispatch(createListEntries({ entries }));
    }
  };
}

/**
 * Puts `drafts` on the list without duplicates. Returns `{addedCount}`, or `{error}` if a limit is
 * exceeded, in which case nothing is added.
 */
export function addToList(drafts) {
  return (dispatch, getState) => {
    const validationError = drafts.map(findEntryDraftError).find(Boolean);
    if (validationError) {
      return { error: validationError };
    }
    const { newDrafts, replacedIds, tagUpdates } = planListAdditions(
      selectListEntries(getState()),
      drafts,
    );
    const openCount = selectOpenEntries(getState()).length + newDrafts.length;
    if (openCount > MAX_OPEN_LIST_ENTRIES) {
      return { error: { code: "tooManyListEntries", details: { limit: MAX_OPEN_LIST_ENTRIES } } };
    }
    tagUpdates.forEach((update) => dispatch(updateListEntry(update)));
    dispatch(createEntriesFromDrafts(newDrafts));
    if (replacedIds.length > 0) {
      dispatch(deleteListEntries({ ids: replacedIds }));
    }
    return { addedCount: newDrafts.length + tagUpdates.length };
  };
}

export function addEntriesToRun(runId, entries) {
  return (dispatch, _getState, { services }) => {
    const items = entries.map(({ id, text }) => ({
      id: services.system.createId(),
      text,
      listEntryId: id,
    }));
    dispatch(addItems({ runId, items }));
  };
}
