import { addItems, removeItem, restoreItem, updateItem } from "../../../state/runs/mutations";
import { selectRemovalNotices } from "../../../state/runs/removalNotices";
import { waitUntil } from "../../support/devices";
import { reconnectDevice, startRunDevices } from "../../support/runDevices";

let runner, member, runId, itemId;

beforeEach(async () => {
  const context = await startRunDevices(["Eggs"]);
  ({ runner, member, runId } = context);
  [itemId] = context.itemIds;
});

function listNoticeTexts() {
  return selectRemovalNotices(runner.getState(), runId).map(({ text }) => text);
}

async function checkItem() {
  runner.dispatch(updateItem({ id: itemId, checked: true, priceCents: 449 }));
  await runner.requestSync();
}

async function removeItemFrom(device) {
  device.dispatch(removeItem({ id: itemId }));
  await device.requestSync();
}

async function removeAndRestoreItem(device) {
  const item = device.getEntity("items", itemId);
  await removeItemFrom(device);
  device.dispatch(restoreItem(item));
  await device.requestSync();
}

test("the runner is notified when the requester removes a checked item", async () => {
  await checkItem();

  await removeItemFrom(member);
  await waitUntil(() => !runner.getEntity("items", itemId));

  expect(listNoticeTexts()).toEqual(["Eggs"]);
});

test("the runner is notified when an item that they checked offline was removed", async () => {
  runner.setNetwork("offline");
  await checkItem();
  await removeItemFrom(member);

  await reconnectDevice(runner);

  expect(listNoticeTexts()).toEqual(["Eggs"]);
});

test("the runner is notified even if the list has a second item with the same text", async () => {
  member.dispatch(addItems({ runId, items: [{ id: crypto.randomUUID(), text: "Eggs" }] }));
  await member.requestSync();
  await checkItem();

  await removeItemFrom(member);
  await runner.requestSync();

  expect(listNoticeTexts()).toEqual(["Eggs"]);
});

test("removing an unchecked item gives no notice", async () => {
  await removeItemFrom(member);
  await runner.requestSync();

  expect(listNoticeTexts()).toEqual([]);
});

test("the runner's own removal gives no notice", async () => {
  await checkItem();

  await removeItemFrom(runner);

  expect(listNoticeTexts()).toEqual([]);
});

test("the runner's Undo restores the checked state and price", async () => {
  await checkItem();

  await removeAndRestoreItem(runner);
  await member.requestSync();

  expect(member.listEntities("items")).toMatchObject([
    { text: "Eggs", checked: true, priceCents: 449 },
  ]);
});

test("the runner's Undo shows the item while offline", async () => {
  runner.setNetwork("offline");

  await removeAndRestoreItem(runner);

  expect(runner.listEntities("items")).toMatchObject([{ text: "Eggs", pendingSync: true }]);
});

test("the runner's Undo takes the item off the requester's list again", async () => {
  await removeAndRestoreItem(runner);
  await member.requestSync();

  expect(member.listEntities("listEntries")).toEqual([]);
});

test("the requester's Undo sends the item again, unchecked", async () => {
  await checkItem();
  await member.requestSync();

  await removeAndRestoreItem(member);

  expect(member.listEntities("items")).toMatchObject([{ text: "Eggs", checked: false }]);
});

test("the requester's Undo withdraws the runner's notice", async () => {
  await checkItem();

  await removeAndRestoreItem(member);
  await runner.requestSync();

  expect(listNoticeTexts()).toEqual([]);
});

test("a removal that was undone while the runner was offline gives no notice", async () => {
  await checkItem();
  runner.setNetwork("offline");
  await removeAndRestoreItem(member);

  await reconnectDevice(runner);

  expect(listNoticeTexts()).toEqual([]);
});
