const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { postList, postRun } = require("../support/shoppingRuns");

async function startRun(openDevice) {
  const runner = await openDevice({ displayName: "Dan Kim" });
  const member = await openDevice({ displayName: "Rosa García" });
  const run = await postRun(runner, await createSharedCircle([runner, member]));
  await runner.navigateTo("Run", { runId: run.id });
  return { runner, member, run };
}

test("a pasted list reaches the runner as three items", async ({ openDevice }) => {
  const { runner, member } = await startRun(openDevice);

  await member.pressButton("Add my list");
  await member.fillField("Add an item", "eggs\n- bread\n\nmilk");
  await member.pressButton("Add 3 items");
  await member.pressButton("Send 3 items to Dan");

  await expect(runner.page.getByRole("checkbox")).toHaveText([/eggs/, /bread/, /milk/]);
});

test("an item checked offline reaches the member on reconnection", async ({ openDevice }) => {
  const { runner, member, run } = await startRun(openDevice);
  await postList(member, run, ["Eggs"]);
  await member.pressButton("See my list");
  await expect(member.getByText("Seen")).toBeVisible();

  await runner.setNetwork("offline");
  await runner.getByRole("checkbox", "Eggs").click();
  await expect(runner.getByRole("img", "Waiting to send")).toBeVisible();
  await runner.setNetwork("online");

  await expect(runner.getByRole("img", "Waiting to send")).toBeHidden();
  await expect(member.getByRole("img", "In the cart")).toBeVisible();
});

test("an accepted replacement is checked as the substitute", async ({ openDevice }) => {
  const { runner, member, run } = await startRun(openDevice);
  await postList(member, run, ["Oat milk"]);

  await runner.pressButton("Options for Oat milk");
  await runner.fillField("Found something else?", "Soy milk");
  await runner.pressButton("Ask Rosa");
  await member.pressButton("Yes, please");
  await runner.pressButton("In the cart");

  await expect(runner.getByRole("checkbox", "Soy milk")).toBeChecked();
});

test("a 60-item list is checked from the first row to Settle", async ({ openDevice }) => {
  const { runner, member, run } = await startRun(openDevice);
  const texts = Array.from({ length: 60 }, (_, index) => `Item ${index + 1}`);
  await postList(member, run, texts);

  for (const text of texts) {
    await runner.getByRole("checkbox", text).click();
  }
  await runner.pressButton("Done shopping");

  await expect(runner.getByRole("heading", "Settle up")).toBeVisible();
});
