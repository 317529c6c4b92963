import { isAnyOf } from "@reduxjs/toolkit";

import { addItems } from "./itemMutations";
import {
  checkedItemsRemoved,
  removalNoticeDismissed,
  selectRemovalNotices,
} from "./removalNotices";
import { selectItemById, selectOwnActiveRun, selectRequestById, selectRunItems } from "./selectors";
import { getItemTitle } from "../../utils/itemTitle";
import {
  mutationConfirmed,
  mutationRejected,
  snapshotReceived,
  socketEventReceived,
} from "../sync/actions";

function isRemovedByOtherDevice(item, action, state) {
  // An item that was checked offline and removed meanwhile first shows as a rejected mutation.
  if (mutationRejected.match(action)) {
    const { mutation, error } = action.payload;
    return error.code === "notFound" && mutation.payload?.id === item.id;
  }
  return !selectItemById(state, item.id);
}

function recordRemovedItems(action, { dispatch, getState, getOriginalState }) {
  const previousState = getOriginalState();
  const run = selectOwnActiveRun(previousState);
  if (!run) {
    return;
  }
  const notices = selectRunItems(previousState, run.id)
    .filter((item) => item.checked && !item.surprise)
    .filter((item) => isRemovedByOtherDevice(item, action, getState()))
    .map((item) => ({
      id: item.id,
      text: getItemTitle(item),
      requesterId: selectRequestById(previousState, item.requestId).requesterId,
    }));
  if (notices.length > 0) {
    dispatch(checkedItemsRemoved({ runId: run.id, notices }));
  }
}

/** A requester's Undo arrives as a new item with the same text, which outdates its notice. */
function dismissOutdatedNotices(_action, { dispatch, getState, getOriginalState }) {
  const state = getState();
  const runId = selectOwnActiveRun(state)?.id;
  for (const notice of selectRemovalNotices(state, runId)) {
    const isRestored = selectRunItems(state, runId).some(
      (item) =>
        item.text === notice.text &&
        selectRequestById(state, item.requestId).requesterId === notice.requesterId &&
        !selectItemById(getOriginalState(), item.id),
    );
    if (isRestored) {
      dispatch(removalNoticeDismissed(notice.id));
    }
  }
}

/** Reports the items whose list entry or pin someone else claimed first as a partial rejection. */
function reportSkippedItems({ payload: { mutation, body } }, { dispatch }) {
  if (mutation.type !== addItems.mutationType || !body?.skippedItemIds.length) {
    return;
  }
  const typedText = mutation.payload.items
    .filter((item) => body.skippedItemIds.includes(item.id))
    .map((item) => item.text)
    .join("\n");
  const error = { status: 409, code: "itemsAlreadyClaimed", details: {} };
  dispatch(mutationRejected({ mutation, error, typedText, isSilent: false }));
}

export function startRunEffects({ startListening }) {
  startListening({
    matcher: isAnyOf(socketEventReceived, snapshotReceived, mutationRejected),
    effect: recordRemovedItems,
  });
  startListening({
    matcher: isAnyOf(socketEventReceived, snapshotReceived),
    effect: dismissOutdatedNotices,
  });
  startListening({ actionCreator: mutationConfirmed, effect: reportSkippedItems });
}
