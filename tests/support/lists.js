/** List entries, pins and runs for component tests. */
import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";

import { ANA, CIRCLE, ROSA } from "./people";
import { advanceTime } from "./renderApp";

const UNCLAIMED_FIELDS = { version: 1, storeTag: null, claimedRunId: null, claimedById: null };

export function buildEntry(text, fields) {
  return { ...UNCLAIMED_FIELDS, id: randomUUID(), ownerId: ANA.id, text, done: false, ...fields };
}

export function buildPin(text, fields) {
  const pin = { id: randomUUID(), circleId: CIRCLE.id, userId: ROSA.id, text };
  return { ...UNCLAIMED_FIELDS, ...pin, ...fields };
}

/** Presses a button, and waits for any sheet that it opens or closes. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}
