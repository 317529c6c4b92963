import { createAction } from "@reduxjs/toolkit";

import { createMessage } from "./mutations";
import { mutationConfirmed, socketEventReceived } from "../sync/actions";

/** Payload: `{threadKey, after, messages, hasOlder}`, the newest page above sequence `after`. */
export const latestPageReceived = createAction("chat/latestPageReceived");

/** Payload: `{threadKey, before, messages, hasOlder}`, the newest page below sequence `before`. */
export const olderPageReceived = createAction("chat/olderPageReceived");

/** Returns the message that `action` delivers as an event or an acknowledgement, if any. */
export function getDeliveredMessage(action) {
  const { payload } = action;
  if (socketEventReceived.match(action) && payload.event === "message:new") {
    return payload.data;
  }
  if (mutationConfirmed.match(action) && payload.mutation.type === createMessage.mutationType) {
    return payload.body;
  }
  return undefined;
}
