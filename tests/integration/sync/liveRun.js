import { randomUUID } from "node:crypto";

import { getSnapshot } from "../../../api/sync";
import { addItems } from "../../../state/runs/itemMutations";
import { createRun } from "../../../state/runs/runMutations";
import { getRequestId } from "../../../utils/runs";
import { createSharedCircle } from "../../support/circles";
import { startDevice } from "../../support/devices";
import createInterceptedTransport from "../../support/interceptedTransport";

export function buildItems(count) {
  return Array.from({ length: count }, (_, index) => ({ id: randomUUID(), text: `Item ${index}` }));
}

export function fetchSnapshot(device) {
  return device.sendRequest(getSnapshot());
}

export function reconnectDevice(device) {
  device.setNetwork("online");
  return device.requestSync();
}

/** Starts a runner and a member who share a circle, and returns a `run` payload for it. */
export async function startCircle() {
  const runner = await startDevice("Ana", { transport: createInterceptedTransport() });
  const member = await startDevice("Rosa", { transport: createInterceptedTransport() });
  const circle = await createSharedCircle([runner, member]);
  const run = {
    id: randomUUID(),
    chainName: "Corner Market",
    circleIds: [circle.id],
    etaMinutes: 30,
  };
  return { runner, member, run };
}

/** Starts a live run on which the member's list of `itemCount` items has reached the runner. */
export async function startLiveRun(itemCount = 1) {
  const { runner, member, run } = await startCircle();
  const items = buildItems(itemCount);
  runner.dispatch(createRun(run));
  await runner.requestSync();
  await member.requestSync();
  if (itemCount > 0) {
    member.dispatch(addItems({ runId: run.id, items }));
    await member.requestSync();
    await runner.requestSync();
  }
  const itemIds = items.map(({ id }) => id);
  return {
    runner,
    member,
    runId: run.id,
    requestId: getRequestId(run.id, member.user.id),
    itemIds,
    itemId: itemIds[0],
  };
}
