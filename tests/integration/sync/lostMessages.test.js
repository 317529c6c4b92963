import { buildItems, fetchSnapshot, startLiveRun } from "./liveRun";
import { addItems, updateItem } from "../../../state/runs/mutations";
import { selectQueuedMutations, selectRejections } from "../../../state/sync/selectors";
import { waitUntil } from "../../support/devices";

const getCheckedStates = (device) => device.listEntities("items").map(({ checked }) => checked);

describe("a list whose response was lost", () => {
  let liveRun;
  let runnerEvents;

  beforeEach(async () => {
    liveRun = await startLiveRun(0);
    const { runner, member, runId } = liveRun;
    runnerEvents = [];
    runner.transport.interceptEvent = (event) => runnerEvents.push(event);
    jest
      .spyOn(member.transport, "interceptRequest")
      .mockImplementationOnce(async (config, sendRequest) => {
        await sendRequest(config);
        throw new Error("response lost");
      });

    member.dispatch(addItems({ runId, items: buildItems(3) }));
    await waitUntil(() => selectQueuedMutations(member.getState()).length === 0);
    await runner.requestSync();
  });

  test("is on the run once", () => {
    expect(liveRun.runner.listEntities("items")).toHaveLength(3);
  });

  test("is not reported as rejected", () => {
    expect(selectRejections(liveRun.member.getState())).toEqual([]);
  });

  test("causes one event", () => {
    expect(runnerEvents.filter((event) => event === "request:new")).toHaveLength(1);
  });

  test("causes one notification", async () => {
    expect((await fetchSnapshot(liveRun.runner)).notifications).toHaveLength(1);
  });
});

test("three quick checks stay checked when an older snapshot arrives", async () => {
  const { runner, itemIds } = await startLiveRun(3);
  const observedStates = new Set();
  jest
    .spyOn(runner.transport, "interceptRequest")
    .mockImplementationOnce(async (config, sendRequest) => {
      const oldSnapshotResponse = await sendRequest(config);
      itemIds.forEach((id) => runner.dispatch(updateItem({ id, checked: true })));
      runner.runtime.store.subscribe(() =>
        getCheckedStates(runner).forEach((checked) => observedStates.add(checked)),
      );
      return oldSnapshotResponse;
    });

  // A restart forgets the ETag, so the first request returns a whole snapshot.
  await runner.restartApp();
  await runner.requestSync();

  expect([...observedStates]).toEqual([true]);
});

test("three quick checks stay checked when older events arrive", async () => {
  const { runner, member, itemIds } = await startLiveRun(3);
  const delayedDeliveries = [];
  runner.transport.interceptEvent = (_event, _data, deliverEvent) =>
    delayedDeliveries.push(deliverEvent);
  itemIds.forEach((id) => member.dispatch(updateItem({ id, note: "Large" })));
  await waitUntil(() => delayedDeliveries.length >= 3);
  itemIds.forEach((id) => runner.dispatch(updateItem({ id, checked: true })));
  await runner.requestSync();

  delayedDeliveries.reverse().forEach((deliverEvent) => deliverEvent());

  expect(getCheckedStates(runner)).toEqual([true, true, true]);
});

test.each([
  ["the socket was down", { network: "offline" }, { network: "online" }],
  ["the app was in the background", { isForeground: false }, { isForeground: true }],
])("a change made while %s is there on return", async (_name, awayState, returnState) => {
  const { runner, member, itemId } = await startLiveRun();
  member.transport.interceptEvent = () => {};
  member.services.system.setState(awayState);
  runner.dispatch(updateItem({ id: itemId, checked: true }));
  await runner.requestSync();

  member.services.system.setState(returnState);
  await waitUntil(() => member.getEntity("items", itemId).version > 1);

  expect(getCheckedStates(member)).toEqual([true]);
});
