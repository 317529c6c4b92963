const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");

test("run buddy", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.navigateTo("RunBuddy");
  await captureScreen(device, "buddy-built-in");

  await device.pressButton(/Use a video/);
  await expect(device.getByRole("img", "Waiting to send")).toHaveCount(0);
  await captureScreen(device, "buddy-video", {
    scrollTarget: device.getByRole("button", /Change your video/),
  });

  await device.setNetwork("offline");
  await device.pressButton(/Use a photo/);
  await captureScreen(device, "buddy-pending", {
    scrollTarget: device.getByRole("button", /Change your photo/),
  });

  await device.setServiceState("media", { pickerResult: { durationMs: 30_000 } });
  await device.pressButton(/Use a video/);
  await captureScreen(device, "buddy-rejected", {
    scrollTarget: device.getByText(/That video is too long/),
  });
});

test("run buddy on Android", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.setServiceState("liveActivity", { supportsBuddy: false });

  await device.navigateTo("RunBuddy");
  await expect(device.getByText(/your buddy stays in the app/)).toBeVisible();
  await captureScreen(device, "buddy-android");
});
