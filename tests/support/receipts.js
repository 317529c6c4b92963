/** Snapshot parts for runs that are done. */
import { ANA, CIRCLE, CIRCLE_SNAPSHOT, ROSA } from "./users";
import { recalculateAmounts } from "../../utils/settlements";

const DONE_AT = "2027-01-05T18:00:00Z";

export const RUN_ID = "run-1";
export const REQUEST_ID = "request-1";

/** Returns `{runs, requests, items, settlements}` for one list whose items are all checked. */
export function buildReceipt({
  index = 1,
  runId = `run-${index}`,
  runner = ANA,
  requester = ROSA,
  pricesByText = { Eggs: 1200, Bread: 800 },
  request: requestFields,
  settlement: settlementFields,
} = {}) {
  const requestId = `request-${index}`;
  const ids = { id: requestId, version: 1, runId, runnerId: runner.id, requesterId: requester.id };
  const run = {
    id: runId,
    version: 1,
    runnerId: runner.id,
    chainName: "Corner Market",
    circleIds: [CIRCLE.id],
    status: "done",
    taxCents: 0,
    startedAt: DONE_AT,
    doneAt: DONE_AT,
  };
  const request = {
    ...ids,
    status: "open",
    createdAt: DONE_AT,
    completedAt: DONE_AT,
    ...requestFields,
  };
  const items = Object.entries(pricesByText).map(([text, priceCents], position) => ({
    id: `item-${index}-${position}`,
    requestId,
    position,
    text,
    checked: true,
    priceCents,
  }));
  const settlement = {
    ...ids,
    requestId,
    state: "open",
    paidCents: null,
    taxCents: 0,
    totalOverrideCents: null,
    enteredTipCents: 0,
    enteredGiftCents: 0,
    ...settlementFields,
  };
  const settlements = recalculateAmounts({ settlements: [settlement], items, taxCents: 0 });
  return {
    runs: [run],
    requests: [request],
    items,
    settlements: request.surprise ? [] : settlements,
  };
}

export function buildReceiptSnapshot(...receipts) {
  const collections = ["runs", "requests", "items", "settlements"].map((name) => [
    name,
    receipts.flatMap((receipt) => receipt[name]),
  ]);
  return { ...CIRCLE_SNAPSHOT, ...Object.fromEntries(collections) };
}
