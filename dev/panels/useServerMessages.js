import { useEffect, useState } from "react";

const POLL_INTERVAL_MS = 1500;

/** Returns what the server's fake gateways have recorded. */
export default function useServerMessages(device) {
  const [messages, setMessages] = useState({ emails: [], smsMessages: [], pushNotifications: [] });

  useEffect(() => {
    function fetchMessages() {
      fetch(`${device.services.transport.apiUrl}/dev/messages`)
        .then((response) => response.json())
        .then(setMessages, console.warn);
    }
    const timer = setInterval(fetchMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);

  return messages;
}
