import { isDeepStrictEqual } from "node:util";

import { getSnapshot } from "../../../api/sync";
import { COLLECTIONS } from "../../../config/collections";
import { selectCollection } from "../../../state/sync/selectors";

/** The worker can write notifications at any time, so this repeats until the snapshot is stable. */
async function captureStateAndSnapshot(device) {
  const earlierSnapshot = await device.sendRequest(getSnapshot());
  await device.requestSync();
  const state = device.getState();
  const snapshot = await device.sendRequest(getSnapshot());
  return isDeepStrictEqual(snapshot, earlierSnapshot)
    ? { state, snapshot }
    : captureStateAndSnapshot(device);
}

/** Reports each collection in which `device` differs from a fresh `GET /sync`. */
export async function checkConvergence(device, ledger) {
  const { state, snapshot } = await captureStateAndSnapshot(device);
  for (const name of COLLECTIONS) {
    const entities = name === "profiles" ? [snapshot.me] : snapshot[name];
    const expected = Object.fromEntries(entities.map((entity) => [entity.id, entity]));
    if (!isDeepStrictEqual(selectCollection(state, name), expected)) {
      ledger.violations.add(`${name} on ${device.user.displayName}'s device differ from GET /sync`);
    }
  }
}

/** Reports each mutation that was neither applied exactly once nor reported as rejected. */
export function checkApplicationCounts(ledger) {
  for (const { id, type } of ledger.mutationsById.values()) {
    const isRejected = ledger.rejectedIds.has(id);
    const count = ledger.countApplications(id);
    if (count !== (isRejected ? 0 : 1)) {
      ledger.violations.add(
        `${type} was applied ${count} times${isRejected ? " and rejected" : ""}`,
      );
    }
  }
}

/** Reports each mutation that overtook an earlier one of the same device and scope. */
export function checkOrder(ledger) {
  const enqueuedIds = [...ledger.mutationsById.keys()];
  const latestIndexByScope = {};
  for (const id of ledger.listAppliedIds()) {
    const { type, deviceIndex, scopeIds } = ledger.mutationsById.get(id);
    for (const scope of scopeIds.map((scopeId) => `${deviceIndex}:${scopeId}`)) {
      if (latestIndexByScope[scope] > enqueuedIds.indexOf(id)) {
        ledger.violations.add(`${type} was applied out of order`);
      }
      latestIndexByScope[scope] = enqueuedIds.indexOf(id);
    }
  }
}

/** Reports each item that `device` shows although the server applied its delete. */
export function checkDeletedItems(device, ledger) {
  for (const { id, type, payload, deviceIndex } of ledger.mutationsById.values()) {
    const isAppliedDelete = type === "items/remove" && ledger.countApplications(id) > 0;
    if (isAppliedDelete && deviceIndex === device.index && device.getEntity("items", payload.id)) {
      ledger.violations.add(`a deleted item came back on ${device.user.displayName}'s device`);
    }
  }
}
