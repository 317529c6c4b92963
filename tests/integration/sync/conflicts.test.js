import { setTimeout as sleep } from "node:timers/promises";

import { buildItems, fetchSnapshot, startLiveRun } from "./liveRun";
import { translateError } from "../../../locales";
import { addItems, finishRun, updateItem } from "../../../state/runs/mutations";
import { selectRejections } from "../../../state/sync/selectors";
import { DAY_MS } from "../../../utils/dates";
import { reconnectDevice } from "../../support/runDevices";

// The Date header corrects a clock to within one second.
const CLOCK_PRECISION_MS = 1100;

async function runWithClockError(errorMs, action) {
  const getTrueTime = Date.now;
  const clockSpy = jest.spyOn(Date, "now").mockImplementation(() => getTrueTime() + errorMs);
  try {
    await action();
  } finally {
    clockSpy.mockRestore();
  }
}

/** Lets `device` correct its clock, then makes an edit offline. */
function editOffline(device, changes, clockErrorMs = 0) {
  return runWithClockError(clockErrorMs, async () => {
    await device.requestSync();
    device.setNetwork("offline");
    device.dispatch(updateItem(changes));
  });
}

test("two devices that edit different fields keep both edits", async () => {
  const { runner, member, itemId: id } = await startLiveRun();
  await editOffline(member, { id, text: "Oat milk" });
  await editOffline(runner, { id, priceCents: 399 });

  await reconnectDevice(runner);
  await reconnectDevice(member);

  expect(member.getEntity("items", id)).toMatchObject({ text: "Oat milk", priceCents: 399 });
});

test.each([
  ["both clocks are right", 0, 0],
  ["the earlier device is a day fast", DAY_MS, 0],
  ["the later device is a day slow", 0, -DAY_MS],
])(
  "the later edit wins although it arrives first, when %s",
  async (_name, earlierErrorMs, laterErrorMs) => {
    const { runner, member, itemId: id } = await startLiveRun();
    await editOffline(member, { id, text: "Earlier" }, earlierErrorMs);
    await sleep(2 * CLOCK_PRECISION_MS);
    await editOffline(runner, { id, text: "Later" }, laterErrorMs);

    await reconnectDevice(runner);
    await reconnectDevice(member);

    expect(member.getEntity("items", id).text).toBe("Later");
  },
);

test("a device's own correction wins when a slow response has set its clock back", async () => {
  const { runner, itemId: id } = await startLiveRun();
  runner.transport.interceptRequest = async (config, sendRequest) =>
    sleep(CLOCK_PRECISION_MS, await sendRequest(config));

  await runWithClockError(DAY_MS, async () => {
    runner.dispatch(updateItem({ id, priceCents: 4990 }));
    await runner.requestSync();
    runner.dispatch(updateItem({ id, priceCents: 499 }));
    await runner.requestSync();
  });

  expect(runner.getEntity("items", id).priceCents).toBe(499);
});

describe("a list that races Done", () => {
  let liveRun;

  beforeEach(async () => {
    liveRun = await startLiveRun(0);
    const { runner, member, runId } = liveRun;
    [runner, member].forEach((device) => device.setNetwork("offline"));
    runner.dispatch(finishRun({ id: runId }));
    member.dispatch(addItems({ runId, items: buildItems(2) }));
  });

  test("returns to its requester's list when it arrives first", async () => {
    await reconnectDevice(liveRun.member);
    await reconnectDevice(liveRun.runner);

    expect((await fetchSnapshot(liveRun.member)).listEntries).toHaveLength(2);
  });

  test("is rejected with the reason and its text when it arrives second", async () => {
    await reconnectDevice(liveRun.runner);
    await reconnectDevice(liveRun.member);

    const [{ error, typedText }] = selectRejections(liveRun.member.getState());
    expect([translateError("en", error), typedText]).toEqual([
      expect.stringContaining("This run has finished"),
      "Item 0\nItem 1",
    ]);
  });
});
