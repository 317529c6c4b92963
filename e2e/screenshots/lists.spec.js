const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { postRun } = require("../support/shoppingRuns");

const LONG_NAME = "Maximiliana-Guadalupe Villaseñor-Quirós";
const LONG_LINE =
  "A whole chicken of about four pounds, from the butcher counter if they have one, or else two packs of bone-in thighs with skin";

test("My List", async ({ openDevice }) => {
  const ana = await openDevice({ email: "ana@example.com" });
  await ana.navigateToTab("MyList");
  await expect(ana.getByText("Shared with June")).toBeVisible();
  await captureScreen(ana, "list-main");

  await ana.fillField("Add to My List", "chips @co");
  await captureScreen(ana, "list-tag-suggestions");
  await ana.fillField("Add to My List", "");

  await ana.pressButton("Ask Dan");
  await captureScreen(ana, "list-request");
  await ana.pressButton("Not now");

  await ana.pressButton("Edit 2% milk");
  await captureScreen(ana, "list-edit");
  await ana.pressButton("Close");

  await ana.pressButton("Share my list");
  await captureScreen(ana, "household-active");
  await ana.pressButton("Stop sharing");
  await captureScreen(ana, "household-stop");
});

test("empty list, paste preview and pending entries", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.navigateToTab("MyList");
  await captureScreen(device, "list-empty");

  await device.setNetwork("offline");
  await device.fillField("Add to My List", `Salsa:\n- 4 tomatoes\n- 1 - 2 limes\n- ${LONG_LINE}`);
  await captureScreen(device, "list-paste");

  await device.fillField("Shorten this line", LONG_LINE.slice(0, 62));
  await device.pressButton("Add 3 items");
  await expect(device.getByRole("button", "Edit 4 tomatoes")).toBeVisible();
  await captureScreen(device, "list-offline");

  await device.pressButton("Share my list");
  await captureScreen(device, "household-no-friends");
});

test("household invitation and claims with a long name", async ({ openDevice }) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const friend = await openDevice({ displayName: LONG_NAME });
  const circle = await createSharedCircle([ana, friend]);

  await friend.navigateTo("Household");
  await captureScreen(friend, "household-choose");
  await friend.pressButton("Invite Ana Torres");
  await expect(friend.getByText("Waiting for Ana")).toBeVisible();
  await captureScreen(friend, "household-sent");

  await ana.navigateToTab("MyList");
  await ana.fillField("Add to My List", "Milk @Corner Market");
  await ana.pressButton("Add");
  await postRun(friend, circle);
  await expect(ana.getByRole("button", "Ask for 1 item")).toBeVisible();
  await captureScreen(ana, "list-tag-prompt");
  await ana.pressButton("Ask for 1 item");
  await captureScreen(ana, "list-claimed");

  await ana.pressButton("View");
  await captureScreen(ana, "household-received");
});

test("board", async ({ openDevice }) => {
  const ana = await openDevice({ email: "ana@example.com" });
  const circles = await ana.listEntities("circles");
  const circleId = circles.find((circle) => circle.name === "Maple Street").id;
  await ana.navigateTo("Circle", { circleId, tab: "board" });
  await expect(ana.getByText("Light bulbs")).toBeVisible();
  await captureScreen(ana, "board-main");

  await ana.pressButton("I’ll grab it: Light bulbs");
  await captureScreen(ana, "board-no-run");
  await ana.pressButton("Not now");

  await ana.pressButton("Pin something you need");
  await captureScreen(ana, "board-new-pin");
});

test("empty board", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  const circle = await createSharedCircle([device]);
  await device.navigateTo("Circle", { circleId: circle.id, tab: "board" });
  await expect(device.getByText("Nothing pinned yet")).toBeVisible();
  await captureScreen(device, "board-empty");
});

test("pins that fit the runner's store", async ({ openDevice }) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const rosa = await openDevice({ displayName: "Rosa García" });
  const circle = await createSharedCircle([ana, rosa]);
  for (const text of ["Stamps", "AA batteries", "Dish soap", "Birthday candles", "Coffee"]) {
    await rosa.sendRequest("POST", "/board", { id: randomUUID(), circleId: circle.id, text });
  }
  const run = await postRun(ana, circle);
  await ana.navigateTo("Run", { runId: run.id });

  await captureScreen(ana, "board-matching-pins", {
    scrollTarget: ana.getByRole("button", /I’ll grab it/).first(),
  });

  await ana.pressButton("I’ll grab it: Stamps");
  await captureScreen(ana, "board-pin-claimed", {
    scrollTarget: ana.getByRole("checkbox", /Stamps/),
  });
});
