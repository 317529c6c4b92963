const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test } = require("../support/fixtures");

test("photo attachment and viewer", async ({ openDevice }) => {
  const runner = await openDevice({ displayName: "Ana Torres" });
  const member = await openDevice({ displayName: "Rosa García" });
  const circle = await createSharedCircle([runner, member]);
  const [runId, itemId] = [randomUUID(), randomUUID()];
  const run = { id: runId, chainName: "Corner Market", circleIds: [circle.id], etaMinutes: 15 };
  await runner.sendRequest("POST", "/runs", run);
  await member.sendRequest("POST", `/runs/${runId}/requests`, {
    items: [{ id: itemId, text: "Oranges" }],
  });
  await runner.sendRequest("PATCH", `/items/${itemId}`, { checked: true, priceCents: 499 });
  await runner.sendRequest("PATCH", `/runs/${runId}`, { status: "done" });
  await runner.navigateTo("Settle", { runId });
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
