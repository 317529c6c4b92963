import { useEffect, useState } from "react";

/** Returns the time in epoch milliseconds, refreshed every `intervalMs`. */
export default function useCurrentTime(intervalMs = 30_000) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
