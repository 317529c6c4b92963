import { getDistanceMeters } from "./coordinates";
import { DAY_MS } from "./dates";
import { MAX_ETA_MINUTES, MAX_SCHEDULE_DAYS, MIN_ETA_MINUTES } from "../config/limits";

/**
 * The values of the Go Live form.
 *
 * @typedef {object} RunDraft
 * @property {import("./storeChoices").StoreChoice | null} storeChoice
 * @property {{text: string, isCustom: boolean}} eta
 * @property {boolean} isScheduled
 * @property {number} scheduledTime Epoch milliseconds.
 * @property {string[]} circleIds
 */

export const ETA_PRESET_MINUTES = [5, 10, 20, 30];
export const DEFAULT_ETA_MINUTES = 10;

const PARKING_MINUTES = 4;
// About 24 mph in a straight line.
const TRAVEL_METERS_PER_MINUTE = 650;
const DEFAULT_SCHEDULED_HOUR = 10;

/** Estimates the travel time, rounded up to a preset or else to five minutes. */
export function estimateEtaMinutes(position, store) {
  if (!position || !store) {
    return DEFAULT_ETA_MINUTES;
  }
  const minutes = PARKING_MINUTES + getDistanceMeters(position, store) / TRAVEL_METERS_PER_MINUTE;
  const preset = ETA_PRESET_MINUTES.find((presetMinutes) => presetMinutes >= minutes);
  return preset ?? Math.min(Math.ceil(minutes / 5) * 5, MAX_ETA_MINUTES);
}

export function buildEta(minutes) {
  return { text: String(minutes), isCustom: !ETA_PRESET_MINUTES.includes(minutes) };
}

export function getDefaultScheduledTime() {
  const date = new Date();
  date.setDate(date.getDate() + 1);
  return date.setHours(DEFAULT_SCHEDULED_HOUR, 0, 0, 0);
}

export function getLatestScheduledTime(currentTime) {
  return currentTime + MAX_SCHEDULE_DAYS * DAY_MS;
}

/** Returns the local calendar day of `dayDate` at the local clock time of `timeDate`. */
export function combineDayAndTime(dayDate, timeDate) {
  return new Date(dayDate).setHours(timeDate.getHours(), timeDate.getMinutes(), 0, 0);
}

function isValidEta(text) {
  const minutes = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  return minutes >= MIN_ETA_MINUTES && minutes <= MAX_ETA_MINUTES;
}

/** Returns the code of the first problem in a RunDraft, or undefined if it can be sent. */
export function findRunDraftError(draft, { hasActiveRun, currentTime = Date.now() }) {
  const { storeChoice, eta, isScheduled, scheduledTime, circleIds } = draft;
  const problems = {
    storeMissing: !storeChoice,
    alreadyLive: !isScheduled && hasActiveRun,
    timePassed: isScheduled && scheduledTime <= currentTime,
    timeTooFar: isScheduled && scheduledTime > getLatestScheduledTime(currentTime),
    etaInvalid: !isValidEta(eta.text),
    circlesMissing: circleIds.length === 0,
  };
  return Object.keys(problems).find((code) => problems[code]);
}

/** Converts a valid RunDraft to the fields of `POST /runs` and `PATCH /runs/:id`. */
export function buildRunFields({ storeChoice, eta, isScheduled, scheduledTime, circleIds }) {
  return {
    chainName: storeChoice.chainName,
    storeId: storeChoice.store?.id ?? null,
    circleIds,
    etaMinutes: Number(eta.text),
    ...(isScheduled && { scheduledFor: new Date(scheduledTime).toISOString() }),
  };
}
