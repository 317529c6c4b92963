const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { postList, postRun } = require("../support/shoppingRuns");

const DAY_MS = 24 * 60 * 60 * 1000;
const ROSA_ITEMS = [
  "Eggs, 1 dozen",
  "Sourdough",
  { text: "3 avocados", note: "Ripe ones, please" },
  { text: "Oat milk", soldOutPreference: "ask" },
];

async function openCircle(openDevice, memberName = "Rosa García") {
  const runner = await openDevice({ displayName: "Dan Kim" });
  const member = await openDevice({ displayName: memberName });
  const circle = await createSharedCircle([runner, member], "Maple Street");
  return { runner, member, circle };
}

test("Home and the list editor of the demo account", async ({ openDevice }) => {
  await captureScreen(await openDevice({ displayName: "Ana Torres" }), "home-no-circles");

  const device = await openDevice({ email: "ana@example.com" });
  await captureScreen(device, "home-full");
  await device.getByText("Dan is at Corner Market").click();
  await captureScreen(device, "member-no-list");
  await device.pressButton("Add my list");
  await captureScreen(device, "editor-offers");
  await device.fillField("Add an item", "2 lbs peaches\n");
  await device.fillField("Add an item", "che");
  await captureScreen(device, "editor-suggestions");
  await device.getByText("2 lbs peaches").click();
  await captureScreen(device, "editor-item-details");
});

test("a run from going live to the drop-off", async ({ openDevice }) => {
  const { runner, member, circle } = await openCircle(openDevice);
  await captureScreen(runner, "home-no-runs");
  const run = await postRun(runner, circle);
  await runner.pressButton("Open my run");
  await captureScreen(runner, "checklist-empty");
  await member.pressButton("Add my list");
  await captureScreen(member, "editor-empty");
  await member.pressButton("Close");

  await postList(member, run, ROSA_ITEMS);
  await runner.fillField("Price of Eggs, 1 dozen", "4.49");
  await runner.pressButton("Options for Oat milk");
  await runner.fillField("Found something else?", "Almond milk");
  await captureScreen(runner, "runner-item-options");
  await runner.pressButton("Ask Rosa");
  await expect(member.getByText(/has a question/)).toBeVisible();
  await captureScreen(member, "home-proposal");
  await member.pressButton("See my list");
  await member.getByText("3 avocados").click();
  await member.pressButton("Choose a photo");
  await member.pressButton("Save");
  await captureScreen(member, "member-proposal");

  await postList(member, run, ["Strawberries", "Cheddar"]);
  await expect(runner.getByText("Rosa added 2 items")).toBeVisible();
  await captureScreen(runner, "checklist-addition");
  await captureScreen(runner, "checklist-footer", {
    scrollTarget: runner.getByText("Add a phoned-in order"),
  });
  await runner.setNetwork("offline");
  await runner.fillField("Price of Sourdough", "3.99");
  await runner.getByRole("tab", "By aisle").click();
  await captureScreen(runner, "checklist-by-category-offline");
  await runner.setNetwork("online");
  await runner.getByRole("tab", "By person").click();
  await captureScreen(runner, "checklist-by-person");

  await member.getByText("Eggs, 1 dozen").click();
  await member.pressButton("Remove");
  await expect(runner.getByText(/Please put it back/)).toBeVisible();
  await captureScreen(runner, "checklist-removal");
  await runner.pressButton("Done shopping");
  await captureScreen(runner, "runner-finish");
  await runner.pressButton("Finish the run");
  await expect(member.getByRole("button", "See my receipt")).toBeVisible();
  await captureScreen(member, "member-done");
  await runner.pressButton("Back");
  await captureScreen(runner, "home-deliveries");
  await member.pressButton("Back");
  await captureScreen(member, "home-incoming-delivery");
});

test("a run that stops taking lists and is left open for a day", async ({ openDevice }) => {
  const { runner, member, circle } = await openCircle(openDevice);
  const run = await postRun(runner, circle);
  const { items } = await postList(member, run, ROSA_ITEMS);
  await runner.sendRequest("PATCH", `/runs/${run.id}`, {
    status: "arrived",
    acceptsRequests: false,
  });
  await runner.sendRequest("PATCH", `/items/${items[3].id}`, { proposalText: "Almond milk" });
  await runner.pressButton("Open my run");

  await member.pressButton("Yes, please");
  await member.pressButton("See my list");
  await captureScreen(member, "member-closed");
  await captureScreen(runner, "checklist-accepted-proposal");

  await runner.page.clock.setSystemTime(Date.now() + DAY_MS);
  await runner.launchApp();
  await expect(runner.getByRole("button", "Finish up")).toBeVisible();
  await captureScreen(runner, "home-stale-run");
});

test("a scheduled run with long names, until it is cancelled", async ({ openDevice }) => {
  const memberName = "Maximiliana Guadalupe Fernández de Lara";
  const { runner, member, circle } = await openCircle(openDevice, memberName);
  const run = await postRun(runner, circle, {
    chainName: "Valley Wholesale Club and Garden Centre",
    scheduledFor: new Date(Date.now() + DAY_MS).toISOString(),
  });
  await postList(member, run, ["The big box of unscented laundry detergent, not the pods", "Rice"]);
  await member.navigateTo("Run", { runId: run.id });
  await captureScreen(member, "member-scheduled");
  await runner.navigateTo("Run", { runId: run.id });
  await captureScreen(runner, "checklist-scheduled");
  await runner.pressButton("Start now");
  await captureScreen(runner, "runner-start");
  await runner.pressButton("Go live");
  await expect(runner.getByRole("button", "I’ve arrived")).toBeVisible();
  await runner.pressButton("Back");
  await captureScreen(runner, "home-own-run");

  await runner.pressButton("Open my run");
  await runner.pressButton("Add a phoned-in order");
  await captureScreen(runner, "runner-requester-picker");
  await runner.pressButton("Close");
  await runner.pressButton("Maximiliana’s list");
  await captureScreen(runner, "runner-request-options");
  await runner.pressButton("Decline this list");
  await captureScreen(runner, "runner-decline");
  await runner.pressButton("Decline list");
  await expect(member.getByText(/couldn’t take your list this time/).first()).toBeVisible();
  await captureScreen(member, "member-declined");

  await member.pressButton("Add my list");
  await member.fillField("Add an item", "Limes\n");
  await runner.pressButton("Run options");
  await captureScreen(runner, "runner-run-options");
  await runner.pressButton("Cancel run");
  await captureScreen(runner, "runner-cancel");
  await runner.pressButton("Yes, cancel it");
  await captureScreen(member, "editor-run-finished");
  await member.pressButton("Close");
  await captureScreen(member, "editor-discard");
  await runner.navigateTo("Run", { runId: run.id });
  await captureScreen(runner, "run-cancelled");
  await runner.navigateTo("Run", { runId: "missing" });
  await captureScreen(runner, "run-unavailable");
});
