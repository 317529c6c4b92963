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

const CLOSED_RUN_ERROR_CODES = ["runFinished", "runNotAcceptingRequests", "notFound"];

/** Items that came from an entry or a pin need nothing: the rejection rolls their claim back. */
function returnRejectedItems({ payload: { mutation, error } }, { dispatch }) {
  const items = CLOSED_RUN_ERROR_CODES.includes(error.code) ? getTypedItems(mutation) : [];
  if (items.length > 0) {
    dispatch(addToList(items));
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
