import { getTranslator } from "../locales";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit" },
  weekday: { weekday: "long" },
  date: { month: "short", day: "numeric" },
  dateWithYear: { month: "short", day: "numeric", year: "numeric" },
};

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes, so each is built once.
const formatters = {};

function formatDate(date, language, formatName) {
  const key = `${language}:${formatName}`;
  formatters[key] ??= new Intl.DateTimeFormat(`${language}-US`, FORMAT_OPTIONS[formatName]);
  return formatters[key].format(date);
}

function getStartOfDay(time) {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** Returns the number of local calendar days from `referenceTime` to `time`. */
export function getDayOffset(time, referenceTime) {
  return Math.round((getStartOfDay(time) - getStartOfDay(referenceTime)) / DAY_MS);
}

export function isSameDay(time, otherTime) {
  return getDayOffset(time, otherTime) === 0;
}

/** Formats `time` as "9:32 AM" in the device's time zone. */
export function formatClockTime(time, language) {
  return formatDate(new Date(time), language, "time");
}

/** Formats `time` as "Today", "Tomorrow", "Yesterday", "Saturday", "Mar 4" or "Mar 4, 2025". */
export function formatCalendarDay(time, language, currentTime = Date.now()) {
  const date = new Date(time);
  const dayOffset = getDayOffset(date, currentTime);
  const relativeDay = { "-1": "yesterday", 0: "today", 1: "tomorrow" }[dayOffset];
  if (relativeDay) {
    return getTranslator(language)(`common.dates.${relativeDay}`);
  }
  if (Math.abs(dayOffset) < 7) {
    const weekday = formatDate(date, language, "weekday");
    return weekday[0].toUpperCase() + weekday.slice(1);
  }
  const isSameYear = date.getFullYear() === new Date(currentTime).getFullYear();
  return formatDate(date, language, isSameYear ? "date" : "dateWithYear");
}
