import { randomUUID } from "node:crypto";

import { addPin, claimPin } from "../../../state/board/thunks";
import {
  addItems,
  cancelRun,
  createRun,
  declineRequest,
  deliverRequest,
  finishRun,
  removeItem,
  updateItem,
} from "../../../state/runs/mutations";
import { sendList } from "../../../state/shopping/sendList";
import {
  acceptHouseholdInvitation,
  inviteHouseholdPartner,
} from "../../../state/shoppingList/households";
import { selectDueTagPromptRun, tagPromptShown } from "../../../state/shoppingList/tagPrompts";
import { addEntriesToRun, addToList } from "../../../state/shoppingList/thunks";
import { selectRejections } from "../../../state/sync/selectors";
import { getRequestId } from "../../../utils/runs";
import { createSharedCircle } from "../../support/circles";
import { startDevice, waitUntil } from "../../support/devices";

const MILK = { text: "Milk", storeTag: "corner market" };

let ana;
let dan;
let june;
let circle;

beforeEach(async () => {
  [ana, dan, june] = await Promise.all(["Ana", "Dan", "June"].map((name) => startDevice(name)));
  circle = await createSharedCircle([ana, dan, june]);
});

async function dispatchAndSync(device, ...actions) {
  for (const action of actions) {
    await device.dispatch(action);
  }
  await device.requestSync();
  await Promise.all([ana, dan, june].map((viewer) => viewer.requestSync()));
}

async function startRun(runner) {
  const id = randomUUID();
  const run = { id, chainName: "Corner Market", circleIds: [circle.id], etaMinutes: 30 };
  await dispatchAndSync(runner, createRun(run));
  return id;
}

async function requestMilkFromDan() {
  await dispatchAndSync(ana, addToList([MILK]));
  const runId = await startRun(dan);
  await dispatchAndSync(ana, addEntriesToRun(runId, ana.listEntities("listEntries")));
  return runId;
}

async function claimPinOfAna() {
  await dispatchAndSync(ana, addPin({ circleId: circle.id, text: "Stamps", storeTag: null }));
  const runId = await startRun(dan);
  await dispatchAndSync(dan, claimPin({ pinId: dan.listEntities("boardPins")[0].id, runId }));
  return runId;
}

async function checkItemsAndFinish(runId) {
  const updates = dan.listEntities("items").map(({ id }) => updateItem({ id, checked: true }));
  await dispatchAndSync(dan, ...updates, finishRun({ id: runId }));
}

function deliverToAna(runId) {
  return dispatchAndSync(dan, deliverRequest({ id: getRequestId(runId, ana.user.id) }));
}

function addTypedItem(runId, text) {
  return addItems({ runId, items: [{ id: randomUUID(), text }] });
}

test("a bought entry stays claimed until it is delivered", async () => {
  const runId = await requestMilkFromDan();

  await checkItemsAndFinish(runId);

  expect(ana.listEntities("listEntries")).toMatchObject([
    { done: false, claimedById: dan.user.id },
  ]);
});

test("a delivered entry is checked", async () => {
  const runId = await requestMilkFromDan();
  await checkItemsAndFinish(runId);

  await deliverToAna(runId);

  expect(ana.listEntities("listEntries")).toMatchObject([{ done: true, claimedById: null }]);
});

test("delivering a typed item checks the entry that has its text", async () => {
  await dispatchAndSync(ana, addToList([{ text: "Milk" }]));
  const runId = await startRun(dan);
  await dispatchAndSync(ana, sendList({ runId, draftItems: [{ text: "milk" }] }));
  await checkItemsAndFinish(runId);

  await deliverToAna(runId);

  expect(ana.listEntities("listEntries")).toMatchObject([{ text: "Milk", done: true }]);
});

test("a delivered entry that is added again can join the next run", async () => {
  const firstRunId = await requestMilkFromDan();
  await checkItemsAndFinish(firstRunId);
  await deliverToAna(firstRunId);

  const claimedRunId = await requestMilkFromDan();

  expect(ana.listEntities("listEntries")).toMatchObject([{ done: false, claimedRunId }]);
});

test.each([
  ["finished", (id) => finishRun({ id })],
  ["cancelled", (id) => cancelRun({ id })],
  ["declined", (id) => declineRequest({ id: getRequestId(id, ana.user.id) })],
])("unbought items return to the list once when %s", async (_outcome, createAction) => {
  const runId = await requestMilkFromDan();
  await dispatchAndSync(ana, addTypedItem(runId, "Eggs"));

  await dispatchAndSync(dan, createAction(runId));

  expect(ana.listEntities("listEntries")).toMatchObject([
    { text: "Milk", done: false, claimedRunId: null },
    { text: "Eggs", done: false, claimedRunId: null },
  ]);
});

test("items that reach a finished run are added to the list", async () => {
  const runId = await startRun(dan);
  ana.setNetwork("offline");
  ana.dispatch(addTypedItem(runId, "Eggs"));
  await dispatchAndSync(dan, finishRun({ id: runId }));

  ana.setNetwork("online");
  await waitUntil(() => ana.listEntities("listEntries")[0]?.version);

  expect(ana.listEntities("listEntries")).toMatchObject([{ text: "Eggs", done: false }]);
});

test("a claimed pin joins the request of its author", async () => {
  await claimPinOfAna();

  expect(ana.listEntities("requests")).toMatchObject([{ requesterId: ana.user.id }]);
  expect(ana.listEntities("items")).toMatchObject([{ text: "Stamps" }]);
});

test("a delivered pin leaves the board", async () => {
  const runId = await claimPinOfAna();
  await checkItemsAndFinish(runId);

  await deliverToAna(runId);

  expect(june.listEntities("boardPins")).toEqual([]);
});

test("an unbought pin reopens", async () => {
  const runId = await claimPinOfAna();

  await dispatchAndSync(dan, finishRun({ id: runId }));

  expect(june.listEntities("boardPins")).toMatchObject([{ claimedRunId: null }]);
});

test("tagged entries join the user's own run while offline", async () => {
  ana.setNetwork("offline");
  ana.dispatch(addToList([MILK, { text: "Tea" }, { text: "Nails", storeTag: "Hill Hardware" }]));

  await startRun(ana);

  expect(ana.listEntities("items")).toMatchObject([{ text: "Milk", pendingSync: true }]);
});

test("an entry that joined a run offline is sent once after a restart", async () => {
  ana.setNetwork("offline");
  ana.dispatch(addToList([MILK]));
  await startRun(ana);

  await ana.restartApp({ network: "online" });
  await ana.requestSync();

  expect(ana.listEntities("items")).toMatchObject([{ text: "Milk", version: 1 }]);
});

test("an entry that is tagged during the user's own run joins it", async () => {
  await startRun(ana);

  await dispatchAndSync(ana, addToList([MILK]));

  expect(ana.listEntities("items")).toMatchObject([{ text: "Milk" }]);
});

test("an entry that the runner removed from their run does not join it again", async () => {
  await dispatchAndSync(ana, addToList([MILK]));
  await startRun(ana);

  await dispatchAndSync(ana, removeItem({ id: ana.listEntities("items")[0].id }));

  expect(ana.listEntities("items")).toEqual([]);
});

test("a tag prompt is not due again after a restart", async () => {
  await dispatchAndSync(ana, addToList([MILK]));
  const runId = await startRun(dan);
  expect(selectDueTagPromptRun(ana.getState(), Date.now()).id).toBe(runId);

  ana.dispatch(tagPromptShown(runId));
  await ana.restartApp();
  await ana.requestSync();

  expect(selectDueTagPromptRun(ana.getState(), Date.now())).toBeUndefined();
});

test("rejects the second partner's request for a claimed entry", async () => {
  await dispatchAndSync(ana, addToList([MILK]), inviteHouseholdPartner(june.user.id));
  await dispatchAndSync(june, acceptHouseholdInvitation(june.listEntities("households")[0].id));
  const runId = await startRun(dan);
  const entries = june.listEntities("listEntries");

  await dispatchAndSync(june, addEntriesToRun(runId, entries));
  await dispatchAndSync(ana, addEntriesToRun(runId, entries));

  expect(dan.listEntities("items")).toHaveLength(1);
  expect(selectRejections(ana.getState())).toMatchObject([
    { error: { code: "itemsAlreadyClaimed" } },
  ]);
});
