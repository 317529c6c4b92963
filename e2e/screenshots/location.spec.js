const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { TOWN_CENTER, findStore, moveDevice, openLiveRun } = require("../support/location");

/** Changes the permission as the user would in Settings, with the app in the background. */
async function setPermission(device, permission) {
  await device.setServiceState("system", { isForeground: false });
  await device.setServiceState("location", { permission });
  await device.setServiceState("system", { isForeground: true });
}

test("location disclosure", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Dan Kim" });
  await openLiveRun([device], "Corner Market");
  await captureScreen(device, "location-undetermined");

  await device.navigateTo("MainTabs", { screen: "OwnProfile" }, { pop: true });
  await device.getByRole("switch", "Nudges near favourites").click();
  await captureScreen(device, "location-disclosure");
});

test("automatic arrival", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Dan Kim" });
  const store = await openLiveRun([device], "Corner Market");
  await device.pressButton("Turn on");
  await device.pressButton("Continue");
  await expect(device.getByText(/We’ll tell your circle/)).toBeVisible();
  await captureScreen(device, "location-granted");

  await moveDevice(device, store);
  await moveDevice(device, TOWN_CENTER);
  await captureScreen(device, "location-departure-prompt");

  await device.pressButton("Not now");
  await captureScreen(device, "location-departed");
});

test("manual arrival", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Dan Kim" });
  await openLiveRun([device], "La Esquina");
  await device.setServiceState("location", { hasRequestedBackgroundPermission: true });
  for (const permission of ["denied", "servicesOff", "approximate", "foregroundOnly", "granted"]) {
    await setPermission(device, permission);
    await captureScreen(device, `location-manual-${permission}`);
  }

  await device.pressButton("I’ve arrived");
  await captureScreen(device, "location-save-offer");

  await device.pressButton("Remember");
  await expect(device.getByRole("button", "Forget")).toBeVisible();
  await captureScreen(device, "location-saved");
});

test("nudges", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  const friend = await openDevice({ displayName: "Rosa García" });
  await createSharedCircle([device, friend]);
  const coffeeShop = await findStore(device, "Bluebird Coffee");
  const bakery = await findStore(device, "Sweet Pea Bakery");
  await friend.sendRequest("PUT", "/favourites/drink", {
    item: "Oat latte",
    chainName: coffeeShop.chainName,
    storeId: coffeeShop.id,
  });
  await device.sendRequest("PUT", "/favourites/treat", {
    item: "Lemon bar",
    chainName: bakery.chainName,
    storeId: bakery.id,
  });
  await device.requestSync();
  await setPermission(device, "granted");

  await moveDevice(device, coffeeShop);
  await expect(device.getByText("Make Rosa’s day?")).toBeVisible();
  await captureScreen(device, "nudge-surprise");

  await device.pressButton("Not now");
  await expect(device.getByText("Make Rosa’s day?")).toBeHidden();
  await moveDevice(device, bakery);
  await captureScreen(device, "nudge-favourite-store");
});
