import { buildItems, fetchSnapshot, startLiveRun } from "./liveRun";
import {
  addItems,
  createRun,
  deliverRequest,
  finishRun,
  removeItem,
  updateItem,
} from "../../../state/runs/mutations";
import { selectIsSignedIn } from "../../../state/session";
import { updateSettlement } from "../../../state/settlements/mutations";
import { selectQueuedMutations } from "../../../state/sync/selectors";
import { waitUntil } from "../../support/devices";
import { reconnectDevice, startCircleDevices } from "../../support/runDevices";

test.each(["offline", "stalled"])("stays signed in when the network is %s", async (network) => {
  const { runner } = await startCircleDevices();

  await runner.restartApp({ network });

  expect(selectIsSignedIn(runner.getState())).toBe(true);
});

test("a run started offline reaches the circle when coverage returns", async () => {
  const { runner, member, run } = await startCircleDevices();
  runner.setNetwork("offline");
  runner.dispatch(createRun(run));

  runner.setNetwork("online");
  await waitUntil(() => member.getEntity("runs", run.id));

  expect(member.getEntity("runs", run.id).status).toBe("live");
});

describe("40 priced items, Done, Delivered and a gift, offline and across restarts", () => {
  const EXPECTED_AMOUNTS = { totalCents: 4780, giftCents: 500, netCents: 4280 };
  let liveRun;

  beforeEach(async () => {
    liveRun = await startLiveRun(40);
    const { runner, runId, requestId, itemIds } = liveRun;
    runner.setNetwork("offline");
    for (const [index, id] of itemIds.entries()) {
      runner.dispatch(updateItem({ id, checked: true }));
      runner.dispatch(updateItem({ id, priceCents: 100 + index }));
      if (index % 15 === 0) {
        await runner.restartApp();
      }
    }
    runner.dispatch(finishRun({ id: runId }));
    await runner.restartApp();
    runner.dispatch(deliverRequest({ id: requestId }));
    runner.dispatch(updateSettlement({ requestId, giftCents: 500 }));
    await runner.restartApp();
  });

  test("show the right amounts while offline", () => {
    expect(liveRun.runner.getEntity("settlements", liveRun.requestId)).toMatchObject(
      EXPECTED_AMOUNTS,
    );
  });

  test("reach the server in order", async () => {
    const { runner } = liveRun;
    const queuedIds = selectQueuedMutations(runner.getState()).map(({ id }) => id);
    const sentKeys = [];
    runner.transport.interceptRequest = (config, sendRequest) => {
      sentKeys.push(config.headers["Idempotency-Key"]);
      return sendRequest(config);
    };

    await reconnectDevice(runner);

    expect(sentKeys.filter(Boolean)).toEqual(queuedIds);
  });

  test("produce the expected settlement for the member", async () => {
    await reconnectDevice(liveRun.runner);

    expect(await fetchSnapshot(liveRun.member)).toMatchObject({
      requests: [{ status: "delivered" }],
      settlements: [EXPECTED_AMOUNTS],
    });
  });
});

test("an item deleted offline stays deleted although the runner checked it later", async () => {
  const { runner, member, itemId } = await startLiveRun();
  member.setNetwork("offline");
  member.dispatch(removeItem({ id: itemId }));
  runner.dispatch(updateItem({ id: itemId, checked: true }));
  await runner.requestSync();

  await reconnectDevice(member);
  await runner.requestSync();

  expect([...member.listEntities("items"), ...runner.listEntities("items")]).toEqual([]);
});

test("an item created, edited and deleted offline ends deleted", async () => {
  const { runner, member, runId } = await startLiveRun(0);
  const [item] = buildItems(1);
  member.setNetwork("offline");
  member.dispatch(addItems({ runId, items: [item] }));
  member.dispatch(updateItem({ id: item.id, text: "Oat milk" }));
  member.dispatch(removeItem({ id: item.id }));

  await reconnectDevice(member);

  expect(await fetchSnapshot(runner)).toMatchObject({ requests: [{ runId }], items: [] });
});
