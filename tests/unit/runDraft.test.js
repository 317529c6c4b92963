import { DAY_MS } from "../../utils/dates";
import { estimateEtaMinutes, findRunDraftError } from "../../utils/runDraft";

const CURRENT_TIME = Date.UTC(2027, 0, 9);

function findError(changes, hasActiveRun = false) {
  const draft = {
    storeChoice: { chainName: "Costco", store: null },
    eta: { text: "10" },
    isScheduled: false,
    circleIds: ["circle"],
    ...changes,
  };
  return findRunDraftError(draft, { hasActiveRun, currentTime: CURRENT_TIME });
}

test.each([
  [0.002, 5],
  [0.03, 10],
  [0.2, 40],
  [5, 180],
])("a store %d degrees north is estimated at %d minutes", (latOffset, expected) => {
  const position = { lat: 40, lon: -90 };

  expect(estimateEtaMinutes(position, { lat: 40 + latOffset, lon: -90 })).toBe(expected);
});

test.each(["5", "180", " 45 "])("accepts the ETA %p", (text) => {
  expect(findError({ eta: { text } })).toBeUndefined();
});

test.each(["", "4", "181", "7.5", "1e1", "-10"])("rejects the ETA %p", (text) => {
  expect(findError({ eta: { text } })).toBe("etaInvalid");
});

test.each([
  [0, "timePassed"],
  [7 * DAY_MS, undefined],
  [7 * DAY_MS + 1, "timeTooFar"],
])("a time %d ms ahead gives the error %p", (offsetMs, expected) => {
  expect(findError({ isScheduled: true, scheduledTime: CURRENT_TIME + offsetMs })).toBe(expected);
});

test("rejects a draft without circles", () => {
  expect(findError({ circleIds: [] })).toBe("circlesMissing");
});

test("rejects leaving now during an active run", () => {
  expect(findError({}, true)).toBe("alreadyLive");
});
