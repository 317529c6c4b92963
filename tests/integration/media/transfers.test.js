import { chooseBuiltInBuddy, selectBuddy, selectBuddyUpload } from "../../../state/media/buddy";
import { selectMediaFile } from "../../../state/media/files";
import { pickMedia } from "../../../state/media/picking";
import { updateItem } from "../../../state/runs/mutations";
import { endSession } from "../../../state/session";
import { selectQueuedMutations } from "../../../state/sync/selectors";
import { startDevice, waitUntil } from "../../support/devices";
import { startRunDevices } from "../../support/runDevices";

function listFileNames(device) {
  return Object.keys(device.services.media.getState().base64ByFileName);
}

async function waitForServerBuddy(device) {
  await waitUntil(() => !selectBuddyUpload(device.getState()));
  await waitUntil(() => selectQueuedMutations(device.getState()).length === 0);
  const { buddyKind, buddyUri } = await device.sendRequest({ url: "/me" });
  return { kind: buddyKind, id: buddyUri };
}

test("a photo attached offline reaches the runner's storage before they open it", async () => {
  const { runner, member, itemIds } = await startRunDevices(["Oat milk"]);
  member.setNetwork("offline");
  const photoId = await member.dispatch(pickMedia({ kind: "photo" }));
  member.dispatch(updateItem({ id: itemIds[0], photoId }));

  member.setNetwork("online");

  await waitUntil(() => selectMediaFile(runner.getState(), { id: photoId, kind: "photo" }));
  expect(listFileNames(runner)).toEqual([`${photoId}.jpg`]);
});

test("a stalled upload does not block the mutation queue", async () => {
  const { member, itemIds } = await startRunDevices(["Oat milk"]);
  member.transport.interceptRequest = (config, sendRequest) =>
    config.url.startsWith("/media/") ? new Promise(() => {}) : sendRequest(config);

  const photoId = await member.dispatch(pickMedia({ kind: "photo" }));
  member.dispatch(updateItem({ id: itemIds[0], photoId }));
  await member.requestSync();

  expect(selectQueuedMutations(member.getState())).toEqual([]);
  expect(member.getEntity("items", itemIds[0]).photoId).toBe(photoId);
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
  const device = await startDevice("Ana Torres");
  const otherDevice = await startDevice("Ana Torres", { email: device.user.email });

  const id = await device.dispatch(pickMedia({ kind: "video", isBuddy: true }));

  await waitUntil(() => selectMediaFile(otherDevice.getState(), { id, kind: "video" }));
  expect(listFileNames(otherDevice)).toEqual([`${id}.jpg`, `${id}.mp4`]);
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
