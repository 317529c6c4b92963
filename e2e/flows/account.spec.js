const { test, expect } = require("../support/fixtures");
const { readCode } = require("../support/recordedCodes");
const signUp = require("../support/signUp");

test("a new user verifies a phone number while signing up", async ({ openDevice }) => {
  const device = await openDevice();

  await signUp(device, { name: "Nina Patel" });
  await device.fillField("Mobile number", "(628) 555-0171");
  await device.pressButton("Text me a code");
  await device.fillField("Six-digit code", await readCode("smsMessages", "+16285550171"));
  await device.pressButton("Skip");

  await expect(device.getByText("No runs yet — start a circle")).toBeVisible();
});

test("a swipe shows the next tour card", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Nina Patel" });
  const { mouse } = device.page;
  await device.navigateTo("Tour");
  await device.getByText("Start with your people").hover();

  await mouse.down();
  await mouse.move(20, 500, { steps: 8 });
  await mouse.up();

  await expect(device.getByText("Going out? Go live")).toBeInViewport({ ratio: 1 });
});
