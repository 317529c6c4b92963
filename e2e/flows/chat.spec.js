const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

test("a friend opens a message from its banner and replies", async ({ openDevice }) => {
  const nina = await openDevice({ displayName: "Nina Patel" });
  const omar = await openDevice({ displayName: "Omar Haddad" });
  await createSharedCircle([nina, omar]);

  await nina.navigateTo("ThreadList");
  await nina.pressButton("New chat");
  await nina.pressButton("Omar Haddad Maple Street");
  await nina.fillField("Message", "Do you need anything?");
  await nina.pressButton("Send");
  await omar.pressButton("Nina Patel. Do you need anything?");
  await omar.fillField("Message", "Just limes, thanks");
  await omar.pressButton("Send");

  await expect(nina.getByText("Just limes, thanks")).toBeVisible();
});
