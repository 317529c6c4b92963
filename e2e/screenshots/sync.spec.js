const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");

function respondWithServerError(route) {
  return route.fulfill({ status: 500 });
}

/** Signs in to a new account whose first GET /sync is answered by `handleRoute`. */
async function openUnsyncedDevice(openDevice, handleRoute) {
  const device = await openDevice();
  await device.page.route(`${process.env.TEST_API_URL}/sync`, handleRoute);
  await device.page.evaluate((account) => window.totealong.signIn(account), {
    email: `${randomUUID()}@example.com`,
    displayName: "Ana Torres",
  });
  return device;
}

test("first load", async ({ openDevice }) => {
  const device = await openUnsyncedDevice(openDevice, () => {});

  await expect(device.getByRole("progressbar", "Loading")).toBeVisible();
  await captureScreen(device, "sync-loading");
});

test("failed first load", async ({ openDevice }) => {
  const device = await openUnsyncedDevice(openDevice, respondWithServerError);

  await expect(device.getByText("We couldn’t load this")).toBeVisible();
  await captureScreen(device, "sync-load-failed");
  await device.navigateTo("MainTabs", { screen: "MyList" });
  await captureScreen(device, "sync-load-failed-list");
});

test("failed change", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.page.route(`${process.env.TEST_API_URL}/list`, respondWithServerError);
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
