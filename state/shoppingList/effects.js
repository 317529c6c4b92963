import { isAnyOf } from "@reduxjs/toolkit";

import { getTypedItems } from "./history";
import { joinTaggedEntries } from "./joinedEntries";
import { recordLiveRuns } from "./tagPrompts";
import { addToList } from "./thunks";
import {
  mutationEnqueued,
  mutationRejected,
  snapshotReceived,
  socketEventReceived,
} from "../sync/actions";
import { rejectionAnnotated } from "../sync/queue";

const CLOSED_RUN_ERROR_CODES = ["runFinished", "runNotAcceptingRequests", "notFound"];

/** Items that came from an entry or a pin need nothing: the rejection rolls their claim back. */
function returnRejectedItems({ payload: { mutation, error } }, { dispatch }) {
  const items = CLOSED_RUN_ERROR_CODES.includes(error.code) ? getTypedItems(mutation) : [];
  if (items.length === 0) {
    return;
  }
  const result = dispatch(addToList(items));
  if (!result.error) {
    dispatch(rejectionAnnotated({ id: mutation.id, noteKey: "list.returnedToList" }));
  }
}

export function startListEffects({ startListening }) {
  startListening({
    matcher: isAnyOf(mutationEnqueued, snapshotReceived, socketEventReceived),
    effect: joinTaggedEntries,
  });
  startListening({
    matcher: isAnyOf(snapshotReceived, socketEventReceived),
    effect: recordLiveRuns,
  });
  startListening({ actionCreator: mutationRejected, effect: returnRejectedItems });
}
