const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");
const { failRequests, stallRequests } = require("../support/stubRoute");

const ROUTES_BY_SCREEN_NAME = {
  home: ["MainTabs", { screen: "Home" }],
  list: ["MainTabs", { screen: "MyList" }],
  circles: ["MainTabs", { screen: "Circles" }],
  favourites: ["Favourites"],
  inbox: ["ThreadList"],
  notifications: ["NotificationList"],
};

/** Signs in to a new account whose first GET /sync is intercepted by `stubRequests`. */
async function openUnsyncedDevice(openDevice, stubRequests) {
  const device = await openDevice();
  await stubRequests(device, "/sync");
  await device.page.evaluate((account) => window.totealong.signIn(account), {
    email: `${randomUUID()}@example.com`,
    displayName: "Ana Torres",
  });
  await expect(device.getByText("Welcome, Ana")).toBeVisible();
  return device;
}

for (const [screenName, route] of Object.entries(ROUTES_BY_SCREEN_NAME)) {
  // One device per screen, because the stalled request times out.
  test(`first load of ${screenName}`, async ({ openDevice }) => {
    const device = await openUnsyncedDevice(openDevice, stallRequests);
    await device.navigateTo(...route);

    await captureScreen(device, `sync-loading-${screenName}`);
  });
}

test("failed first load", async ({ openDevice }) => {
  const device = await openUnsyncedDevice(openDevice, failRequests);
  await expect(device.getByText("We couldn’t load this")).toBeVisible();

  for (const [screenName, route] of Object.entries(ROUTES_BY_SCREEN_NAME)) {
    await device.navigateTo(...route);
    await captureScreen(device, `sync-load-failed-${screenName}`);
  }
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
