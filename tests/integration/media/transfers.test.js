import { randomUUID } from "node:crypto";

import { chooseBuiltInBuddy, selectBuddy, selectBuddyUpload } from "../../../state/media/buddy";
import { selectMediaFile } from "../../../state/media/files";
import { pickMedia } from "../../../state/media/picking";
import { addItems, createRun, updateItem } from "../../../state/runs/mutations";
import { endSession } from "../../../state/session";
import { selectQueuedMutations } from "../../../state/sync/selectors";
import { createSharedCircle } from "../../support/circles";
import { createServerTransport, startDevice, waitUntil } from "../../support/devices";

function listFileNames(device) {
  return Object.keys(device.services.media.getState().base64ByFileName);
}

async function waitForServerBuddy(device) {
  await waitUntil(() => !selectBuddyUpload(device.getState()));
  await waitUntil(() => selectQueuedMutations(device.getState()).length === 0);
  const { buddyKind, buddyUri } = await device.sendRequest({ url: "/me" });
  return { kind: buddyKind, id: buddyUri };
}

async function startRunWithItem(memberOptions) {
  const runner = await startDevice("Ana Torres");
  const member = await startDevice("Rosa García", memberOptions);
  const circle = await createSharedCircle([runner, member]);
  const [runId, itemId] = [randomUUID(), randomUUID()];
  runner.dispatch(
    createRun({ id: runId, chainName: "Corner Market", circleIds: [circle.id], etaMinutes: 30 }),
  );
  await runner.requestSync();
  await member.requestSync();
  member.dispatch(addItems({ runId, items: [{ id: itemId, text: "Oat milk" }] }));
  await member.requestSync();
  return { runner, member, itemId };
}

test("a photo attached offline reaches the runner's storage before they open it", async () => {
  const { runner, member, itemId } = await startRunWithItem();
  member.setNetwork("offline");
  const photoId = await member.dispatch(pickMedia({ kind: "photo" }));
  member.dispatch(updateItem({ id: itemId, photoId }));

  member.setNetwork("online");

  await waitUntil(() => selectMediaFile(runner.getState(), { id: photoId, kind: "photo" }));
  expect(listFileNames(runner)).toEqual([`${photoId}.jpg`]);
});

test("a stalled upload does not block the mutation queue", async () => {
  const serverTransport = createServerTransport();
  const sendHttpRequest = (config) =>
    config.url.startsWith("/media/")
      ? new Promise(() => {})
      : serverTransport.sendHttpRequest(config);
  const { member, itemId } = await startRunWithItem({
    transport: { ...serverTransport, sendHttpRequest },
  });

  const photoId = await member.dispatch(pickMedia({ kind: "photo" }));
  member.dispatch(updateItem({ id: itemId, photoId }));
  await member.requestSync();

  expect(selectQueuedMutations(member.getState())).toEqual([]);
  expect(member.getEntity("items", itemId).photoId).toBe(photoId);
});

test("a buddy picked offline is uploaded after a restart", async () => {
  const device = await startDevice("Ana Torres");
  device.setNetwork("offline");
  const id = await device.dispatch(pickMedia({ kind: "photo", isBuddy: true }));
  const { base64ByFileName } = device.services.media.getState();

  await device.restartApp({
    network: "online",
    configureServices: ({ media }) => media.setState({ base64ByFileName }),
  });

  expect(await waitForServerBuddy(device)).toEqual({ kind: "photo", id });
});

test("a video buddy and its still frame reach the account's other device", async () => {
  const phone = await startDevice("Ana Torres");
  const tablet = await startDevice("Ana Torres", { email: phone.user.email });

  const id = await phone.dispatch(pickMedia({ kind: "video", isBuddy: true }));

  await waitUntil(() => selectMediaFile(tablet.getState(), { id, kind: "video" }));
  expect(listFileNames(tablet)).toEqual([`${id}.jpg`, `${id}.mp4`]);
});

test("a corrupt file leaves the previous buddy", async () => {
  const device = await startDevice("Ana Torres");
  device.dispatch(chooseBuiltInBuddy("owl"));
  device.services.media.setState({ pickerResult: { bytes: Uint8Array.of(1, 2, 3) } });

  await device.dispatch(pickMedia({ kind: "video", isBuddy: true }));

  await waitUntil(() => selectBuddyUpload(device.getState()).error?.code === "videoUnreadable");
  expect(selectBuddy(device.getState())).toEqual({ kind: "builtin", id: "owl" });
});

test("a built-in chosen later replaces a photo that is still waiting to upload", async () => {
  const device = await startDevice("Ana Torres");
  device.setNetwork("offline");
  await device.dispatch(pickMedia({ kind: "photo", isBuddy: true }));

  device.dispatch(chooseBuiltInBuddy("owl"));
  device.setNetwork("online");

  expect(await waitForServerBuddy(device)).toEqual({ kind: "builtin", id: "owl" });
});

test("a replaced buddy's file is deleted from the device", async () => {
  const device = await startDevice("Ana Torres");
  await device.dispatch(pickMedia({ kind: "photo", isBuddy: true }));
  await waitForServerBuddy(device);

  device.dispatch(chooseBuiltInBuddy("owl"));

  expect(listFileNames(device)).toEqual([]);
});

test("sign-out deletes the account's files", async () => {
  const device = await startDevice("Ana Torres");
  await device.dispatch(pickMedia({ kind: "photo" }));

  await device.dispatch(endSession());

  expect(listFileNames(device)).toEqual([]);
});
