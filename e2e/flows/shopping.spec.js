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
