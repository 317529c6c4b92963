const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

test("a friend joins a new circle through its shared link", async ({ openDevice }) => {
  const owner = await openDevice({ displayName: "Ana Torres" });
  const friend = await openDevice({ displayName: "Rosa García" });

  await owner.pressButton("Start a circle");
  await owner.fillField("Circle name", "Book club");
  await owner.pressButton("Create circle");
  await owner.pressButton("Copy link");
  const { clipboardText: link } = await owner.getServiceState("system");

  await friend.launchApp({ link });
  await expect(friend.getByText("Join Book club?")).toBeVisible();
  await friend.pressButton("Join");
  await expect(friend.getByText("You’re in Book club")).toBeVisible();

  await owner.pressButton("Back");
  await expect(owner.getByText("Rosa García")).toBeVisible();
});

test("picking more than 20 contacts offers the link", async ({ openDevice }) => {
  const owner = await openDevice({ displayName: "Ana Torres" });
  const circle = await createSharedCircle([owner]);
  const contacts = Array.from({ length: 21 }, (_, index) => ({
    id: index,
    name: `Singer ${index + 10}`,
    phones: [{ number: `415-555-01${index + 10}` }],
  }));
  await owner.setServiceState("contacts", { contacts });
  await owner.navigateTo("ContactInvite", { circleId: circle.id });

  for (const { name } of contacts) {
    await owner.getByText(name).click();
  }

  await expect(owner.getByText(/A group text holds 20 people/)).toBeVisible();
  await expect(owner.getByRole("button", "Share link")).toBeVisible();
});
