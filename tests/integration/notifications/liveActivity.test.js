import { randomUUID } from "node:crypto";

import { updateProfile } from "../../../state/account/mutations";
import { chooseBuiltInBuddy } from "../../../state/media/buddy";
import {
  addItems,
  cancelRun,
  createRun,
  finishRun,
  updateItem,
} from "../../../state/runs/mutations";
import { endSession } from "../../../state/session";
import { waitUntil } from "../../support/devices";
import { startCircleDevices } from "../../support/runDevices";

let runner;
let member;
let run;

beforeEach(async () => {
  ({ runner, member, run } = await startCircleDevices());
});

function getActivityProps() {
  return runner.services.liveActivity.getState().props;
}

async function goLive(fields) {
  runner.dispatch(createRun({ ...run, etaMinutes: 30, ...fields }));
  await runner.requestSync();
  await member.requestSync();
  return run.id;
}

async function sendList(runId, texts) {
  const items = texts.map((text) => ({ id: randomUUID(), text }));
  member.dispatch(addItems({ runId, items }));
  await member.requestSync();
  await runner.requestSync();
  return items;
}

/** Registers a new update token, and returns a function that reads the latest props pushed to it. */
async function observePushedProps() {
  const updateToken = randomUUID();
  const requestSpy = jest.spyOn(runner.runtime.api, "sendRequest");
  const findCallIndex = () =>
    requestSpy.mock.calls.findIndex(([{ data }]) => data?.updateToken === updateToken);
  runner.services.liveActivity.issueTokens({ updateToken });
  await waitUntil(() => findCallIndex() >= 0);
  await requestSpy.mock.results[findCallIndex()].value;

  return async function getPushedProps() {
    const { liveActivityPushes } = await runner.sendRequest({ url: "/dev/messages" });
    return liveActivityPushes.findLast(({ token }) => token === updateToken)?.props;
  };
}

test("starts with the run and counts down to the ETA", async () => {
  await goLive();

  const { caption, countdownStartMs, countdownEndMs } = getActivityProps();
  expect(caption).toBe("On the way to Corner Market");
  expect(countdownEndMs - countdownStartMs).toBe(30 * 60_000);
});

test("does not start for a friend's run", async () => {
  await goLive();

  expect(member.services.liveActivity.getState().props).toBeNull();
});

test("starts when a scheduled run falls due", async () => {
  await goLive({ scheduledFor: new Date(Date.now() + 1000).toISOString() });

  await waitUntil(getActivityProps);

  expect(getActivityProps().headline).toBe("No lists yet");
});

test("follows an item that is checked offline", async () => {
  const [eggs] = await sendList(await goLive(), ["Eggs", "Bread"]);
  runner.setNetwork("offline");

  runner.dispatch(updateItem({ id: eggs.id, checked: true }));

  await waitUntil(() => getActivityProps().progress > 0);
  expect(getActivityProps()).toMatchObject({
    caption: "Corner Market · next for Rosa",
    headline: "Bread",
    countText: "1/2",
    cartText: "In the cart: Eggs",
    countdownEndMs: 0,
  });
});

test("recovers after an app restart while offline", async () => {
  await sendList(await goLive(), ["Eggs"]);
  const expectedProps = getActivityProps();

  await runner.restartApp({ network: "offline" });

  await waitUntil(getActivityProps);
  expect(getActivityProps()).toEqual(expectedProps);
});

test("waits for the foreground to start", async () => {
  runner.services.system.setState({ isForeground: false });
  await goLive();
  expect(getActivityProps()).toBeNull();

  runner.services.system.setState({ isForeground: true });

  await runner.requestSync();
  expect(getActivityProps()).not.toBeNull();
});

test("shows a buddy that is chosen during the run", async () => {
  await goLive();

  runner.dispatch(chooseBuiltInBuddy("owl"));

  await runner.requestSync();
  expect(getActivityProps().buddyUri).toBe("file:///widgets/owl.png");
});

test.each([
  ["Done", (id) => finishRun({ id })],
  ["cancel", (id) => cancelRun({ id })],
  ["sign-out", () => endSession()],
])("ends on %s while offline", async (_name, createAction) => {
  const runId = await goLive();
  runner.setNetwork("offline");

  await runner.dispatch(createAction(runId));

  await waitUntil(() => !getActivityProps());
  expect(getActivityProps()).toBeNull();
});

test("starts once Live Activities are enabled again", async () => {
  runner.services.liveActivity.setState({ isEnabled: false });
  const runId = await goLive();

  runner.services.liveActivity.setState({ isEnabled: true });
  await sendList(runId, ["Eggs"]);

  expect(getActivityProps().headline).toBe("Eggs");
});

test.each([
  ["en", 0],
  ["en", 5],
  ["es", 0],
  ["es", 5],
])("server and app build equal props in %s with %i checked", async (language, checkedCount) => {
  runner.dispatch(updateProfile({ language }));
  const runId = await goLive();
  const items = await sendList(runId, ["Eggs", "Tea", "Jam", "Rice", "🥑".repeat(50), "Bread"]);
  items
    .slice(0, checkedCount)
    .forEach(({ id }) => runner.dispatch(updateItem({ id, checked: true })));
  await runner.requestSync();
  const getPushedProps = await observePushedProps();

  await sendList(runId, ["Limes"]);

  await waitUntil(async () => (await getPushedProps())?.countText === `${checkedCount}/7`);
  expect(await getPushedProps()).toEqual(getActivityProps());
});
