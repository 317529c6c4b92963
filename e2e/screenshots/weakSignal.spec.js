const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createDoneRun = require("../support/createDoneRun");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { postRun } = require("../support/shoppingRuns");
const { failRequests, stallRequests } = require("../support/stubRoute");

test("a run and a pin that wait for a connection", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Dan Kim" });
  const circle = await createSharedCircle([device]);
  await device.setNetwork("offline");

  await device.navigateTo("GoLive", { storeName: "Costco" });
  await device.pressButton("Tell Maple Street");
  await captureScreen(device, "checklist-pending");
  await device.pressButton("Back");
  await captureScreen(device, "home-pending");

  await device.navigateTo("Circle", { circleId: circle.id, tab: "board" });
  await device.pressButton("Pin something you need");
  await device.fillField("What do you need?", "Stamps");
  await device.pressButton("Pin it");
  await captureScreen(device, "board-pending");
});

test("a list that reaches a finished run", async ({ openDevice }) => {
  const runner = await openDevice({ displayName: "Dan Kim" });
  const member = await openDevice({ displayName: "Rosa García" });
  const run = await postRun(runner, await createSharedCircle([runner, member]));
  await member.pressButton("Add my list");
  await member.setNetwork("offline");

  await member.fillField("Add an item", "Limes");
  await member.pressButton("Send 1 item to Dan");
  await captureScreen(member, "member-pending");

  await runner.sendRequest("PATCH", `/runs/${run.id}`, { status: "done" });
  await runner.navigateTo("Run", { runId: run.id });
  await captureScreen(runner, "run-done");
  await member.setNetwork("online");
  await expect(member.getByText("That didn’t go through")).toBeVisible();
  await captureScreen(member, "member-rejected");
});

test("an older receipt that is slow or fails to load", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });

  await stallRequests(device, "/receipts/*");
  await device.navigateTo("Receipt", { requestId: randomUUID() });
  await captureScreen(device, "receipts-loading");
  await device.pressButton("Back");

  await failRequests(device, "/receipts/*");
  await device.navigateTo("Receipt", { requestId: randomUUID() });
  await expect(device.getByText("We couldn’t load this")).toBeVisible();
  await captureScreen(device, "receipts-load-failed");
});

test("a slow store search", async ({ openDevice }) => {
  const device = await openDevice({ email: "ana@example.com" });
  await stallRequests(device, "/stores*");
  await device.navigateTo("GoLive");

  await device.fillField("Search for a store", "La Esquina");
  await captureScreen(device, "go-live-searching");
});

test("maps that fail to load", async ({ openDevice }) => {
  const device = await openDevice({ email: "ana@example.com" });
  await device.setNetwork("offline");

  await device.getByText("Dan is at Corner Market").click();
  await captureScreen(device, "member-map-failed", { scrollTarget: device.getByText(/12 Elm St/) });
});

test("a page of older receipts that fails to load", async ({ openDevice }) => {
  const runner = await openDevice({ displayName: "Dan Kim" });
  const member = await openDevice({ displayName: "Rosa García" });
  const circle = await createSharedCircle([runner, member]);
  await runner.sendRequest("PUT", `/on-me/${member.user.id}`);
  for (let index = 0; index < 21; index += 1) {
    const { requestIds } = await createDoneRun(runner, circle, [[member, { Eggs: 449 }]]);
    await runner.sendRequest("PATCH", `/requests/${requestIds[0]}`, { status: "delivered" });
  }
  await failRequests(runner, "/receipts*");

  await runner.navigateToTab("Receipts");
  await runner.page.mouse.move(200, 400);
  const retryButton = runner.getByRole("button", "Retry");
  // The list is virtualized, so its end takes several scrolls to reach.
  await expect(async () => {
    await runner.page.mouse.wheel(0, 2000);
    await expect(retryButton).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await captureScreen(runner, "receipts-page-failed", { scrollTarget: retryButton });
});
