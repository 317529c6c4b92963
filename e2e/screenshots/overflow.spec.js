const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const {
  LONG_CIRCLE_NAME,
  LONG_STORE_NAME,
  LONG_USER_NAME,
  listItemTexts,
} = require("../support/longContent");
const { postList, postRun } = require("../support/shoppingRuns");

const ITEM_TEXTS = [
  "The big box of unscented laundry detergent, not the pods",
  ...listItemTexts(199),
];

async function openCircle(openDevice) {
  const runner = await openDevice({ displayName: LONG_USER_NAME });
  const member = await openDevice({ displayName: LONG_USER_NAME });
  const circle = await createSharedCircle([runner, member], LONG_CIRCLE_NAME);
  return { runner, member, circle };
}

test("a run with 200 items, long names and large amounts", async ({ openDevice }) => {
  const { runner, member, circle } = await openCircle(openDevice);
  const run = await postRun(runner, circle, { chainName: LONG_STORE_NAME });
  const request = await postList(member, run, ITEM_TEXTS);
  await runner.sendRequest("PATCH", `/items/${request.items[0].id}`, {
    checked: true,
    priceCents: 123_450,
  });
  await runner.navigateTo("Run", { runId: run.id });
  await captureScreen(runner, "overflow-checklist");
  await expect(member.getByText("1 of 200 in the cart")).toBeVisible();
  await captureScreen(member, "overflow-home");
  await member.pressButton("See my list");
  await captureScreen(member, "overflow-member");
  await runner.pressButton("Done shopping");
  await captureScreen(runner, "overflow-finish");

  await runner.sendRequest("PATCH", `/runs/${run.id}`, { status: "done" });
  await runner.requestSync();
  await runner.navigateTo("Settle", { runId: run.id });
  await captureScreen(runner, "overflow-settle");
  await runner.pressButton("Prices and tax");
  await captureScreen(runner, "overflow-prices");
  await member.pressButton("See my receipt");
  await captureScreen(member, "overflow-receipt");
  await member.navigateTo("Balance", { userId: runner.user.id });
  await captureScreen(member, "overflow-balance");
  await member.navigateTo("MainTabs", { screen: "Receipts" }, { pop: true });
  await captureScreen(member, "overflow-receipts");
});

test("200 entries and pins with long names", async ({ openDevice }) => {
  const { runner, member, circle } = await openCircle(openDevice);
  const entries = ITEM_TEXTS.map((text) => ({ id: randomUUID(), text, storeTag: LONG_STORE_NAME }));
  await runner.sendRequest("POST", "/list", { entries });
  for (const entry of entries) {
    await member.sendRequest("POST", "/board", { ...entry, circleId: circle.id });
  }
  await runner.requestSync();

  await runner.navigateTo("MainTabs", { screen: "MyList" });
  await captureScreen(runner, "overflow-list");
  await runner.navigateTo("Circle", { circleId: circle.id, tab: "board" });
  await captureScreen(runner, "overflow-board");
  await runner.navigateTo("GoLive", { storeName: LONG_STORE_NAME });
  await captureScreen(runner, "overflow-go-live");
});
