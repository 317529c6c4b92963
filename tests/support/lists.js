/** List entries, pins and runs for component tests. */
import { randomUUID } from "node:crypto";

import { ANA, CIRCLE, ROSA } from "./users";

const UNCLAIMED_FIELDS = { version: 1, storeTag: null, claimedRunId: null, claimedById: null };

export function buildEntry(text, fields) {
  return { ...UNCLAIMED_FIELDS, id: randomUUID(), ownerId: ANA.id, text, done: false, ...fields };
}

export function buildPin(text, fields) {
  const pin = { id: randomUUID(), circleId: CIRCLE.id, userId: ROSA.id, text };
  return { ...UNCLAIMED_FIELDS, ...pin, ...fields };
}
