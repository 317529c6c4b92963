import { randomUUID } from "node:crypto";

import { eraseAccount } from "../../../state/account/deletion";
import { createMessage } from "../../../state/chat/mutations";
import { loadOlderMessages, loadLatestMessages } from "../../../state/chat/paging";
import { selectThreadMessages } from "../../../state/chat/selectors";
import { selectQueuedMutations } from "../../../state/sync/selectors";
import { getThreadKey, parseThreadKey } from "../../../utils/messages";
import { createSharedCircle } from "../../support/circles";
import { startDevice, waitUntil } from "../../support/devices";

async function startChat(...displayNames) {
  const devices = await Promise.all(displayNames.map((name) => startDevice(name)));
  const circle = await createSharedCircle(devices);
  return [getThreadKey({ threadType: "circle", threadId: circle.id }), ...devices];
}

function enqueueMessage(device, threadKey, body) {
  device.dispatch(createMessage({ id: randomUUID(), ...parseThreadKey(threadKey), body }));
}

function waitForEmptyQueue(device) {
  return waitUntil(() => selectQueuedMutations(device.getState()).length === 0);
}

function listBodies(device, threadKey) {
  return selectThreadMessages(device.getState(), threadKey).map(({ body }) => body);
}

test("messages written offline arrive in order after a restart", async () => {
  const [threadKey, ana, rosa] = await startChat("Ana", "Rosa");
  ana.setNetwork("offline");
  enqueueMessage(ana, threadKey, "First");
  enqueueMessage(ana, threadKey, "Second");

  await ana.restartApp({ network: "online" });
  await waitForEmptyQueue(ana);
  await rosa.dispatch(loadLatestMessages(threadKey));

  expect(listBodies(rosa, threadKey)).toEqual(["First", "Second"]);
});

test("catching up on four concurrent senders leaves no gap or duplicate", async () => {
  const [threadKey, ana, ...senders] = await startChat("Ana", "Rosa", "Dan", "Maya", "June");
  const bodies = Array.from({ length: 60 }, (_value, index) => String(index + 10));
  await ana.dispatch(loadLatestMessages(threadKey));
  ana.setNetwork("offline");
  bodies.forEach((body, index) => enqueueMessage(senders[index % senders.length], threadKey, body));
  await Promise.all(senders.map(waitForEmptyQueue));

  ana.setNetwork("online");
  await ana.dispatch(loadLatestMessages(threadKey));
  await ana.dispatch(loadOlderMessages(threadKey));

  expect(listBodies(ana, threadKey).sort()).toEqual(bodies);
});

test("recent messages are readable offline after a restart", async () => {
  const [threadKey, ana, rosa] = await startChat("Ana", "Rosa");
  enqueueMessage(ana, threadKey, "Hello");
  await waitUntil(() => listBodies(rosa, threadKey).length === 1);

  await rosa.restartApp({ network: "offline" });

  expect(listBodies(rosa, threadKey)).toEqual(["Hello"]);
});

test("a deleted account's messages leave other devices", async () => {
  const [threadKey, ana, rosa] = await startChat("Ana", "Rosa");
  enqueueMessage(rosa, threadKey, "Hello");
  await waitUntil(() => listBodies(ana, threadKey).length === 1);

  await rosa.dispatch(eraseAccount());
  await ana.requestSync();

  expect(listBodies(ana, threadKey)).toEqual([]);
});
