import { randomUUID } from "node:crypto";

import { getSnapshot } from "../../../api/sync";
import { startRunDevices } from "../../support/runDevices";

export function buildItems(count) {
  return Array.from({ length: count }, (_, index) => ({ id: randomUUID(), text: `Item ${index}` }));
}

export function fetchSnapshot(device) {
  return device.sendRequest(getSnapshot());
}

/** Calls startRunDevices with `itemCount` numbered items. `itemId` is the id of the first. */
export async function startLiveRun(itemCount = 1) {
  const liveRun = await startRunDevices(buildItems(itemCount).map(({ text }) => text));
  return { ...liveRun, itemId: liveRun.itemIds[0] };
}
