const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");

test("store search", async ({ openDevice }) => {
  const device = await openDevice({ email: "ana@example.com" });
  await device.navigateTo("GoLive");
  await captureScreen(device, "go-live-1-first-use");

  await device.pressButton("Tell your circle");
  await captureScreen(device, "go-live-store-missing");

  await device.pressButton("Show nearby");
  await device.getByRole("radio", /12 Elm St/).click();
  await device.getByRole("checkbox", /Maple Street/).click();
  await captureScreen(device, "go-live-2-chosen");

  await device.pressButton("Choose another store");
  await device.fillField("Search for a store", "cosco");
  await expect(device.getByRole("radio", /Costco/)).toBeVisible();
  await captureScreen(device, "go-live-3-chain");

  await device.setNetwork("offline");
  await device.fillField("Search for a store", "La Esquina");
  await captureScreen(device, "go-live-4-offline");

  await device.setNetwork("online");
  await device.pressButton("Add a store that isn’t listed");
  await captureScreen(device, "go-live-5-unlisted");

  await device.pressButton("Place it on the map");
  await device.pressButton("Map. Tap where the store is.");
  await captureScreen(device, "go-live-6-map-placement");
});

test("editing a scheduled run", async ({ openDevice }) => {
  const device = await openDevice({ email: "maya@example.com" });
  const runs = await device.listEntities("runs");
  const ownRun = runs.find((run) => run.runnerId === device.user.id && run.status === "scheduled");
  await device.setServiceState("location", { permission: "denied" });

  await device.navigateTo("GoLive", { runId: ownRun.id });
  await captureScreen(device, "go-live-7-edit");

  await device.pressButton("Choose another store");
  await captureScreen(device, "go-live-location-denied", {
    scrollTarget: device.getByText("Open Settings"),
  });

  await device.navigateTo("GoLive", { runId: "missing" });
  await captureScreen(device, "go-live-8-not-editable");
});

test("scheduling during a run", async ({ openDevice }) => {
  const device = await openDevice({ email: "dan@example.com" });

  await device.navigateTo("GoLive");
  await device.getByRole("checkbox", /Maple Street/).scrollIntoViewIfNeeded();
  await captureScreen(device, "go-live-9-schedule");
});

test("no circles", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Sam Lee" });

  await device.navigateTo("GoLive");
  await captureScreen(device, "go-live-no-circles");
});
