const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

async function openGoLive(openDevice) {
  const device = await openDevice({ displayName: "Ana Torres" });
  await createSharedCircle([device]);
  await device.setServiceState("location", { permission: "foregroundOnly" });
  await device.pressButton("Go live");
  return device;
}

function pollServerSnapshot(device) {
  return expect.poll(() => device.sendRequest("GET", "/sync"));
}

test("goes live at a nearby store in three taps", async ({ openDevice }) => {
  const device = await openGoLive(openDevice);

  await device.getByRole("radio", /12 Elm St/).click();
  await device.pressButton("Tell Maple Street");

  await pollServerSnapshot(device).toMatchObject({
    runs: [{ chainName: "Corner Market", status: "live" }],
    stores: [{ branchName: "12 Elm St" }],
  });
});

test("sends a run scheduled offline to a newly created store", async ({ openDevice }) => {
  const device = await openGoLive(openDevice);
  await device.fillField("Search for a store", "La Esquina");
  await device.pressButton("Add a store that isn’t listed");
  await device.pressButton("Place it on the map");
  await device.pressButton("Map. Tap where the store is.");

  await device.setNetwork("offline");
  await device.pressButton("Save this store");
  await device.pressTab("Schedule");
  await device.pressButton("Schedule run");
  await device.setNetwork("online");

  await pollServerSnapshot(device).toMatchObject({
    runs: [{ status: "scheduled", storeId: expect.any(String) }],
    stores: [{ chainName: "La Esquina" }],
  });
});
