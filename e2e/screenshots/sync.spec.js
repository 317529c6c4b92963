const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");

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
