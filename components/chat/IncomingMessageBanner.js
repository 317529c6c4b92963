import { addListener } from "@reduxjs/toolkit";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import MessageAlert from "./MessageAlert";
import { getDeliveredMessage } from "../../state/chat/actions";
import { selectShouldAnnounceMessage } from "../../state/chat/selectors";

// Long enough for a thread that is on screen to mark the message as read.
const READ_GRACE_MS = 250;

/** Shows the latest message that arrived in a thread that is not on screen. */
export default function IncomingMessageBanner() {
  const dispatch = useDispatch();
  const [message, setMessage] = useState(null);
  const isRedundant = useSelector(
    (state) => message !== null && !selectShouldAnnounceMessage(state, message),
  );

  if (isRedundant) {
    setMessage(null);
  }

  useEffect(() => {
    async function announceMessage(action, { delay, getState }) {
      const deliveredMessage = getDeliveredMessage(action);
      await delay(READ_GRACE_MS);
      if (selectShouldAnnounceMessage(getState(), deliveredMessage)) {
        setMessage(deliveredMessage);
      }
    }

    const stopListening = dispatch(
      addListener({ predicate: getDeliveredMessage, effect: announceMessage }),
    );
    return () => stopListening({ cancelActive: true });
  }, [dispatch]);

  return (
    message && (
      <MessageAlert key={message.id} message={message} onDismiss={() => setMessage(null)} />
    )
  );
}
