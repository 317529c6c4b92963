import { formatCalendarDay, formatClockTime, MINUTE_MS } from "./dates";
import { getExpectedArrivalTime } from "./runs";
import { getTranslator } from "../locales";

/** Returns the run's status, with "arrived" and "shopping" merged into "inStore" or "departed". */
export function getRunPhase(run) {
  if (run.status === "arrived" || run.status === "shopping") {
    return run.departedAt ? "departed" : "inStore";
  }
  return run.status;
}

/** Formats the time that matters in the run's phase: its start, ETA, arrival or checkout. */
export function formatRunTiming(run, language, currentTime) {
  const t = getTranslator(language);

  function formatEvent(eventName, time) {
    return t(`shopping.timing.${eventName}`, {
      day: formatCalendarDay(time, language, currentTime),
      time: formatClockTime(time, language),
    });
  }

  if (run.status === "scheduled") {
    return formatEvent("scheduled", run.scheduledFor);
  }
  if (run.status === "live") {
    const remainingMinutes = Math.ceil((getExpectedArrivalTime(run) - currentTime) / MINUTE_MS);
    // currentTime is refreshed periodically, so it can precede startedAt.
    const minutes = Math.min(remainingMinutes, run.etaMinutes);
    return minutes > 0 ? t("shopping.timing.eta", { minutes }) : t("shopping.timing.due");
  }
  if (run.status === "done") {
    return formatEvent("done", run.doneAt);
  }
  return run.arrivedAt ? formatEvent("arrived", run.arrivedAt) : "";
}
