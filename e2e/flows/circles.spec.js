const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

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
