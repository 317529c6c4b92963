import { addListener } from "@reduxjs/toolkit";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import useAnnouncement from "./useAnnouncement";
import useUserName from "./useUserName";
import { getDeliveredMessage } from "../state/chat/actions";
import { selectUserId } from "../state/session";
import { getThreadKey } from "../utils/messages";

/** Has a screen reader speak each message that someone else sends to the open thread. */
export default function useMessageAnnouncement(threadKey) {
  const dispatch = useDispatch();
  const [message, setMessage] = useState(null);
  const { firstName } = useUserName(message?.senderId);

  useEffect(() => {
    function recordMessage(action, { getState }) {
      const deliveredMessage = getDeliveredMessage(action);
      const isOwn = deliveredMessage.senderId === selectUserId(getState());
      if (!isOwn && getThreadKey(deliveredMessage) === threadKey) {
        setMessage(deliveredMessage);
      }
    }

    return dispatch(addListener({ predicate: getDeliveredMessage, effect: recordMessage }));
  }, [dispatch, threadKey]);

  useAnnouncement(message && `${firstName}: ${message.body}`);
}
