const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { postRun } = require("../support/shoppingRuns");

async function addEntry(device, text) {
  await device.navigateToTab("MyList");
  await device.fillField("Add to My List", text);
  await device.page.keyboard.press("Enter");
}

test("a tagged entry prompts once, and can be requested after a restart", async ({
  openDevice,
}) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const dan = await openDevice({ displayName: "Dan Kim" });
  const circle = await createSharedCircle([ana, dan]);
  await addEntry(ana, "milk @Corner Market");

  await postRun(dan, circle);
  await ana.pressButton("Not now");
  await expect(ana.getByRole("button", "Not now")).toBeHidden();
  await ana.launchApp();
  await ana.requestSync();
  await expect(ana.getByRole("button", "Not now")).toBeHidden();

  await ana.navigateToTab("MyList");
  await ana.pressButton("Ask Dan");
  await ana.pressButton("Ask for 1 item");

  await expect(ana.getByText("Dan has it")).toBeVisible();
  await expect.poll(() => dan.listEntities("items")).toMatchObject([{ text: "milk" }]);
});

test("a swipe deletes an entry, and Undo restores it", async ({ openDevice }) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  await addEntry(ana, "Oat milk");
  const { x, y, width } = await ana.getByRole("button", "Edit Oat milk").boundingBox();

  await ana.page.mouse.move(x + width - 10, y + 20);
  await ana.page.mouse.down();
  await ana.page.mouse.move(x, y + 20, { steps: 10 });
  await ana.page.mouse.up();
  await expect(ana.getByText("Nothing on your list")).toBeVisible();
  await ana.pressButton("Undo");

  await expect(ana.getByRole("checkbox", "Oat milk")).toBeVisible();
});
