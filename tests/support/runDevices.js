import { randomUUID } from "node:crypto";

import { createSharedCircle } from "./circles";
import { startDevice } from "./devices";
import createInterceptedTransport from "./interceptedTransport";
import { addItems, createRun } from "../../state/runs/mutations";
import { getRequestId } from "../../utils/runs";

/** Starts a runner and a member who share a circle, and returns a `run` payload for it. */
export async function startCircleDevices() {
  const [runner, member] = await Promise.all(
    ["Dan", "Rosa"].map((name) => startDevice(name, { transport: createInterceptedTransport() })),
  );
  const circle = await createSharedCircle([runner, member]);
  const run = {
    id: randomUUID(),
    chainName: "Corner Market",
    circleIds: [circle.id],
    etaMinutes: 20,
  };
  return { runner, member, run };
}

/** Starts a runner's and a member's device, with a live run on which the member has `texts`. */
export async function startRunDevices(texts) {
  const { runner, member, run } = await startCircleDevices();
  const items = texts.map((text) => ({ id: randomUUID(), text }));
  runner.dispatch(createRun(run));
  await runner.requestSync();
  await member.requestSync();
  if (items.length > 0) {
    member.dispatch(addItems({ runId: run.id, items }));
    await member.requestSync();
    await runner.requestSync();
  }
  const requestId = getRequestId(run.id, member.user.id);
  return { runner, member, runId: run.id, requestId, itemIds: items.map(({ id }) => id) };
}

/** Restores the network and resolves once the queue is sent and a snapshot has arrived. */
export async function reconnectDevice(device) {
  // Lets the attempt that started offline fail first.
  await device.requestSync();
  device.setNetwork("online");
  await device.requestSync();
}
