const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test } = require("../support/fixtures");
const { postList, postRun } = require("../support/shoppingRuns");

test("photo attachment and viewer", async ({ openDevice }) => {
  const runner = await openDevice({ displayName: "Ana Torres" });
  const member = await openDevice({ displayName: "Rosa García" });
  const circle = await createSharedCircle([runner, member]);
  const itemId = randomUUID();
  const run = await postRun(runner, circle);
  await postList(member, run, [{ id: itemId, text: "Oranges" }]);
  await runner.sendRequest("PATCH", `/items/${itemId}`, { checked: true, priceCents: 499 });
  await runner.sendRequest("PATCH", `/runs/${run.id}`, { status: "done" });
  await runner.navigateTo("Settle", { runId: run.id });
  await runner.pressButton("Receipt photo for Rosa");

  await runner.setServiceState("media", { cameraPermission: "denied" });
  await runner.pressButton("Take a photo");
  await captureScreen(runner, "photo-camera-denied");

  await runner.setNetwork("offline");
  await runner.pressButton("Choose a photo");
  await captureScreen(runner, "photo-pending");

  await runner.pressButton(/^Photo/);
  await captureScreen(runner, "photo-viewer");
});
