/** Unsent lists. A draft is identified by `{runId, requesterId?}`, the parameters of AddItems. */
import { createSlice } from "@reduxjs/toolkit";

import { MAX_ITEM_TEXT_LENGTH } from "../../config/limits";
import { parsePastedList } from "../../utils/pastedList";
import { isRunFinished } from "../../utils/runs";
import { selectRunById } from "../runs/selectors";
import { addToList } from "../shoppingList/thunks";
import { syncCompleted } from "../sync/actions";

const EMPTY_DRAFT = { text: "", items: [], selectionById: {} };
// The longest part of a text that fits one entry. It ends at a space, if there is one.
const ENTRY_TEXT_PATTERN = new RegExp(
  `\\S.{0,${MAX_ITEM_TEXT_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_ITEM_TEXT_LENGTH}}`,
  "gu",
);

const getDraftKey = ({ runId, requesterId = "self" }) => `${runId}:${requesterId}`;

const listDraftsSlice = createSlice({
  name: "listDrafts",
  initialState: { byKey: {} },
  reducers: {
    listDraftChanged(state, { payload: changes }) {
      const key = getDraftKey(changes);
      state.byKey[key] = { ...EMPTY_DRAFT, ...state.byKey[key], ...changes };
    },
    listDraftCleared(state, { payload: target }) {
      delete state.byKey[getDraftKey(target)];
    },
  },
});

export const { listDraftChanged, listDraftCleared } = listDraftsSlice.actions;

export const selectListDraft = (state, target) =>
  state.listDrafts.byKey[getDraftKey(target)] ?? EMPTY_DRAFT;

function parseAllItems(text) {
  const { items, overflowText } = parsePastedList(text);
  return overflowText ? [...items, ...parseAllItems(overflowText)] : items;
}

/** A draft whose run has finished can no longer be opened, so its texts move to My List. */
function recoverOrphanedDrafts(_action, { dispatch, getState, unsubscribe }) {
  // Once per launch: after that, an open editor handles the end of its own run.
  unsubscribe();
  for (const draft of Object.values(getState().listDrafts.byKey)) {
    const run = selectRunById(getState(), draft.runId);
    if (!run || isRunFinished(run)) {
      const items = [...draft.items, ...parseAllItems(draft.text)];
      const texts = items.flatMap(({ text }) => text.match(ENTRY_TEXT_PATTERN));
      const { error } = dispatch(addToList(texts.map((text) => ({ text }))));
      if (!error) {
        dispatch(listDraftCleared(draft));
      }
    }
  }
}

export function startDraftRecovery({ startListening }) {
  startListening({ actionCreator: syncCompleted, effect: recoverOrphanedDrafts });
}

export default listDraftsSlice.reducer;
