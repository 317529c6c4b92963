import { isDeepStrictEqual } from "node:util";

import { getMessages } from "../../../api/chat";
import { getSnapshot } from "../../../api/sync";
import { COLLECTIONS } from "../../../config/collections";
import { createMessage } from "../../../state/chat/mutations";
import { selectCollection } from "../../../state/sync/selectors";

/** Reports each collection in which `device` differs from a fresh `GET /sync`. */
export async function checkConvergence(device, ledger) {
  const snapshot = await device.sendRequest(getSnapshot());
  for (const name of COLLECTIONS) {
    const entities = name === "profiles" ? [snapshot.me] : snapshot[name];
    const expected = Object.fromEntries(entities.map((entity) => [entity.id, entity]));
    if (!isDeepStrictEqual(selectCollection(device.getState(), name), expected)) {
      ledger.violations.add(`${name} on ${device.user.displayName}'s device differ from GET /sync`);
    }
  }
}

async function countStoredMessages(device, { id, threadType, threadId }) {
  const { messages } = await device.sendRequest(getMessages({ threadType, threadId }));
  return messages.filter((message) => message.id === id).length;
}

/** Reports each mutation that was neither applied exactly once nor reported as rejected. */
export async function checkMutations(devices, ledger) {
  for (const { id, type, payload, userId } of ledger.mutationsById.values()) {
    const isRejected = ledger.rejectedIds.has(id);
    const device = devices.find(({ user }) => user.id === userId);
    const count =
      type === createMessage.mutationType && !isRejected
        ? await countStoredMessages(device, payload)
        : ledger.countApplications(id);
    if (count !== (isRejected ? 0 : 1)) {
      ledger.violations.add(
        `${type} was applied ${count} times${isRejected ? " and rejected" : ""}`,
      );
    }
  }
}
