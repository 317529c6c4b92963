const { randomUUID } = require("node:crypto");

const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

test("a member opens a friend's run from its banner", async ({ openDevice }) => {
  const runner = await openDevice({ displayName: "Dan Kim" });
  const member = await openDevice({ displayName: "Ana Torres" });
  const circle = await createSharedCircle([runner, member]);
  await runner.sendRequest("POST", "/runs", {
    id: randomUUID(),
    chainName: "Corner Market",
    circleIds: [circle.id],
    etaMinutes: 30,
  });

  await member.pressButton(
    "Dan Kim is heading to Corner Market. There in about 30 min. Need anything?",
  );

  await expect(member.getByRole("heading", "Corner Market")).toBeVisible();
});

test("a picked photo becomes the account's buddy", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.navigateTo("RunBuddy");

  await device.pressButton(/Use a photo/);

  await expect.poll(() => device.sendRequest("GET", "/me")).toMatchObject({ buddyKind: "photo" });
});
