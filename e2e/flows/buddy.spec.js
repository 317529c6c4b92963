const { test, expect } = require("../support/fixtures");

test("a picked photo becomes the account's buddy", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.navigateTo("RunBuddy");

  await device.pressButton(/Use a photo/);

  await expect.poll(() => device.sendRequest("GET", "/me")).toMatchObject({ buddyKind: "photo" });
});
