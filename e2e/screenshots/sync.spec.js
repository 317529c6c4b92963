const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");
const { failRequests, stallRequests } = require("../support/stubRoute");

/** Signs in to a new account whose first GET /sync is intercepted by `stubRequests`. */
async function openUnsyncedDevice(openDevice, stubRequests) {
  const device = await openDevice();
  await stubRequests(device, "/sync");
  await device.page.evaluate((account) => window.totealong.signIn(account), {
    email: `${randomUUID()}@example.com`,
    displayName: "Ana Torres",
  });
  return device;
}

async function captureAccountScreens(device, namePrefix) {
  const routesByName = {
    circles: ["MainTabs", { screen: "Circles" }],
    profile: ["MainTabs", { screen: "OwnProfile" }],
    favourites: ["Favourites"],
    inbox: ["ThreadList"],
    notifications: ["NotificationList"],
  };
  for (const [name, route] of Object.entries(routesByName)) {
    await device.navigateTo(...route);
    await captureScreen(device, `${namePrefix}-${name}`);
  }
}

test("first load", async ({ openDevice }) => {
  const device = await openUnsyncedDevice(openDevice, stallRequests);

  await expect(device.getByRole("progressbar", "Loading")).toBeVisible();
  await captureScreen(device, "sync-loading");
  await captureAccountScreens(device, "sync-loading");
});

test("failed first load", async ({ openDevice }) => {
  const device = await openUnsyncedDevice(openDevice, failRequests);

  await expect(device.getByText("We couldn’t load this")).toBeVisible();
  await captureScreen(device, "sync-load-failed");
  await device.navigateTo("MainTabs", { screen: "MyList" });
  await captureScreen(device, "sync-load-failed-list");
  await captureAccountScreens(device, "sync-load-failed");
});

test("failed change", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await failRequests(device, "/list");
  await device.navigateTo("MainTabs", { screen: "MyList" });

  await device.pressButton("Add Bananas");

  // Each sync request skips one retry delay.
  await expect(async () => {
    await device.requestSync();
    await expect(device.getByRole("button", "Retry")).toBeVisible({ timeout: 100 });
  }).toPass({ timeout: 30_000 });
  await captureScreen(device, "sync-change-failed");
});

test("offline and rejected states", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });

  await device.setNetwork("offline");
  await expect(device.getByText(/No signal/)).toBeVisible();
  await captureScreen(device, "sync-offline");

  await device.page.evaluate(() =>
    window.totealong.store.dispatch({
      type: "sync/mutationRejected",
      payload: { mutation: { id: "1" }, error: { code: "notFound" }, typedText: "Eggs\nBread" },
    }),
  );
  await captureScreen(device, "sync-rejected");
});
