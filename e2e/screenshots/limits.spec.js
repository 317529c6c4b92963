const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { listItemTexts } = require("../support/longContent");
const { postList, postRun } = require("../support/shoppingRuns");

const HOUR_MS = 60 * 60 * 1000;

test("the 21st scheduled run", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  const circle = await createSharedCircle([device]);
  for (let index = 1; index <= 20; index += 1) {
    const scheduledFor = new Date(Date.now() + index * 6 * HOUR_MS).toISOString();
    await postRun(device, circle, { scheduledFor });
  }
  await captureScreen(device, "home-many-runs");

  await device.navigateTo("GoLive", { storeName: "Costco" });
  await device.getByRole("tab", "Schedule").click();
  await expect(device.getByText(/up to 20 runs scheduled/)).toBeVisible();
  await captureScreen(device, "limit-scheduled-runs");
});

test("the 51st pending surprise", async ({ openDevice }) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const rosa = await openDevice({ displayName: "Rosa García" });
  await createSharedCircle([ana, rosa]);
  for (const text of listItemTexts(50)) {
    await ana.sendRequest("POST", "/surprises", {
      id: randomUUID(),
      recipientId: rosa.user.id,
      text,
    });
  }

  await ana.navigateTo("Surprise", { userId: rosa.user.id });
  await expect(ana.getByText(/up to 50 surprises waiting/)).toBeVisible();
  await captureScreen(ana, "limit-surprises");
});

test("the 51st pasted line and the 301st item", async ({ openDevice }) => {
  const runner = await openDevice({ displayName: "Dan Kim" });
  const member = await openDevice({ displayName: "Rosa García" });
  const run = await postRun(runner, await createSharedCircle([runner, member]));
  await postList(member, run, listItemTexts(320).slice(60));
  await member.requestSync();
  await member.navigateTo("AddItems", { runId: run.id });

  await member.fillField("Add an item", listItemTexts(51).join("\n"));
  await captureScreen(member, "limit-pasted-lines");
  await member.pressButton("Add 50 items");
  await captureScreen(member, "limit-request-items");
});

test("an ETA out of range", async ({ openDevice }) => {
  const device = await openDevice({ email: "ana@example.com" });
  await device.navigateTo("GoLive", { storeName: "Costco" });

  await device.getByRole("radio", "Other").click();
  await device.fillField("Minutes", "240");
  await device.pressButton("Tell your circle");
  await captureScreen(device, "limit-eta", { scrollTarget: device.getByText("From 5 to 180") });
});

test("the 2,001st list entry", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  const entries = listItemTexts(2000).map((text) => ({ id: randomUUID(), text }));
  for (let index = 0; index < entries.length; index += 200) {
    await device.sendRequest("POST", "/list", { entries: entries.slice(index, index + 200) });
  }
  await device.requestSync();
  await device.navigateToTab("MyList");

  await device.fillField("Add to My List", "Birthday candles");
  await device.page.keyboard.press("Enter");
  await expect(device.getByText(/unticked items/)).toBeVisible();
  await captureScreen(device, "limit-list-entries");
});

test("the 501st pin", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  const circle = await createSharedCircle([device]);
  for (const text of listItemTexts(500)) {
    await device.sendRequest("POST", "/board", { id: randomUUID(), circleId: circle.id, text });
  }
  await device.requestSync();
  await device.navigateTo("Circle", { circleId: circle.id, tab: "board" });

  await device.pressButton("Pin something you need");
  await device.fillField("What do you need?", "Stamps");
  await device.pressButton("Pin it");
  await expect(device.getByText(/This board is full/)).toBeVisible();
  await captureScreen(device, "limit-board-pins");
});

test("the 51st circle", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  for (let index = 1; index <= 50; index += 1) {
    await device.sendRequest("POST", "/circles", { id: randomUUID(), name: `Block ${index}` });
  }

  await device.navigateTo("CircleCreation");
  await expect(device.getByText(/50 circles at most/)).toBeVisible();
  await captureScreen(device, "limit-circles");
});

test("the 21st contact", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  const circle = await createSharedCircle([device]);
  const contacts = Array.from({ length: 21 }, (_, index) => ({
    id: String(index),
    name: `Apartment ${index + 10}`,
    phones: [{ label: "mobile", number: `41555501${index + 10}` }],
  }));
  await device.setServiceState("contacts", { contacts });

  await device.navigateTo("ContactInvite", { circleId: circle.id });
  for (const { name } of contacts) {
    await device.getByText(name).click();
  }
  await captureScreen(device, "limit-contacts");
});
