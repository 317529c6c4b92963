const { test, expect } = require("../support/fixtures");
const { TOWN_CENTER, moveDevice, openLiveRun } = require("../support/location");

test("the circle sees an automatic arrival, and leaving prompts the runner", async ({
  openDevice,
}) => {
  const runner = await openDevice({ displayName: "Dan Kim" });
  const member = await openDevice({ displayName: "Rosa García" });
  const store = await openLiveRun([runner, member], "Corner Market");
  await runner.pressButton("Turn on");
  await runner.pressButton("Continue");
  await expect(runner.getByText(/We’ll tell your circle/)).toBeVisible();

  await moveDevice(runner, store);
  await expect(member.getByText(/Arrived \d+:\d\d/i)).toBeVisible();

  await moveDevice(runner, TOWN_CENTER);
  await expect(runner.getByText("Done at Corner Market?")).toBeVisible();
});
