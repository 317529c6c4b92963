const captureScreen = require("../support/captureScreen");
const createDoneRun = require("../support/createDoneRun");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

async function openDoneRun(openDevice) {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const rosa = await openDevice({ displayName: "Rosa García" });
  const maya = await openDevice({ displayName: "Maximiliana-Alexandra Okafor-Villanueva" });
  await rosa.sendRequest("PATCH", "/me", { address: "18 Maple St", venmoHandle: "rosa-garcia" });
  const circle = await createSharedCircle([ana, rosa, maya]);
  const run = await createDoneRun(ana, circle, [
    [rosa, { "Eggs, 1 dozen": 449, Sourdough: 599, "3 avocados": 453, "Oat milk": 499 }],
    [maya, { Strawberries: 499, Cheddar: null, Bananas: null }],
    [ana, { Spinach: 299 }],
  ]);
  return { ana, rosa, maya, ...run };
}

test("receipts and balances", async ({ openDevice }) => {
  const ana = await openDevice({ email: "ana@example.com" });

  await ana.navigateTo("MainTabs", { screen: "Receipts" });
  await captureScreen(ana, "receipts-list");

  await ana.getByText("You owe Maya $18.00").last().click();
  await captureScreen(ana, "receipts-open");

  await ana.pressButton("Pay with Zelle");
  await captureScreen(ana, "receipts-payment-prompt");
  await ana.pressButton("Not yet");
  await ana.pressButton("Back");

  await ana.getByText("Rosa owes you $12.40").last().click();
  await captureScreen(ana, "receipts-balance");

  await ana.setNetwork("offline");
  await ana.pressButton("Mark paid");
  await captureScreen(ana, "receipts-balance-settled");
  await ana.pressButton("Done");

  await ana.getByText("Hill Hardware").last().click();
  await captureScreen(ana, "receipts-paid");
  await ana.pressButton("Reopen");
  await captureScreen(ana, "receipts-reopen");
});

test("empty and unavailable receipts", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });

  await device.navigateTo("MainTabs", { screen: "Receipts" });
  await captureScreen(device, "receipts-empty");

  await device.navigateTo("Receipt", { requestId: device.user.id });
  await expect(device.getByText("This receipt isn’t available")).toBeVisible();
  await captureScreen(device, "receipts-unavailable");

  const circle = await createSharedCircle([device]);
  const { runId } = await createDoneRun(device, circle, [[device, { Spinach: 299 }]]);
  await device.navigateTo("Settle", { runId });
  await captureScreen(device, "settle-solo");
});

test("settling a run", async ({ openDevice }) => {
  const { ana, rosa, maya, runId, requestIds } = await openDoneRun(openDevice);
  await rosa.sendRequest("POST", "/settlements", { requestId: requestIds[0], tipCents: 300 });

  await maya.navigateTo("Receipt", { requestId: requestIds[1] });
  await captureScreen(maya, "receipts-missing-prices");

  await ana.navigateTo("Settle", { runId });
  await ana.pressButton("A gift for Rosa");
  await ana.fillField("Your gift", "5");
  await captureScreen(ana, "settle-gift");
  await ana.pressButton("Save");
  await captureScreen(ana, "settle-open");

  await ana.pressButton("Receipt photo for Rosa");
  await captureScreen(ana, "settle-photo");
  await ana.pressButton("Close");

  await ana.getByText("Add tax").click();
  await ana.fillField("Tax for this run", "21000");
  await ana.pressButton("Save");
  await captureScreen(ana, "settle-tax-too-large");
  await ana.fillField("Tax for this run", "2.10");
  await ana.pressButton("Save");
  await captureScreen(ana, "settle-tax-not-shared");

  await ana.pressButton("Add 2 missing prices");
  await ana.fillField("Price of Cheddar", "5.4.9");
  await ana.fillField("Price of Bananas", "1,92");
  await captureScreen(ana, "settle-prices");
  await ana.fillField("Price of Cheddar", "5.49");
  await ana.pressButton("Done");

  await ana.setNetwork("offline");
  await ana.getByRole("button", "Mark delivered").first().click();
  await ana.pressButton("Taking care of this one");
  await ana.pressButton("Mark paid");
  await captureScreen(ana, "settle-offline");

  await captureScreen(ana, "settle-run-amounts", { scrollTarget: ana.getByText("Your own items") });

  await ana.navigateTo("Receipt", { requestId: requestIds[1] });
  await captureScreen(ana, "receipts-runner");
  await ana.navigateTo("PriceEntry", { runId, requestId: requestIds[0] });
  await captureScreen(ana, "settle-prices-empty");

  await ana.setNetwork("online");
  await expect(maya.getByText("Nothing owed")).toBeVisible();
  await captureScreen(maya, "receipts-waived");
});

test("a payment that is owed back", async ({ openDevice }) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const rosa = await openDevice({ displayName: "Rosa García" });
  const circle = await createSharedCircle([ana, rosa]);
  const { runId, requestIds } = await createDoneRun(ana, circle, [[rosa, { Oranges: 499 }]]);

  await rosa.navigateTo("Receipt", { requestId: requestIds[0] });
  await rosa.setNetwork("offline");
  await rosa.pressButton("Mark paid");
  await ana.navigateTo("Settle", { runId });
  await ana.pressButton("Taking care of this one");
  await expect(ana.getByRole("img", "Waiting to send")).toHaveCount(0);
  await rosa.setNetwork("online");

  await expect(rosa.getByText(/Ana owes you/).last()).toBeVisible();
  await captureScreen(rosa, "receipts-refund");
  await captureScreen(ana, "settle-refund");
});

test("three drop-offs, one of them On me", async ({ openDevice }) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const members = [];
  for (const displayName of ["Rosa García", "Maya Okafor", "Dan Kim"]) {
    members.push(await openDevice({ displayName }));
  }
  const circle = await createSharedCircle([ana, ...members]);
  await ana.sendRequest("PUT", `/on-me/${members[0].user.id}`);
  const lists = members.map((member) => [member, { Oranges: 499 }]);
  const { runId } = await createDoneRun(ana, circle, lists);

  await ana.navigateTo("Settle", { runId });
  await captureScreen(ana, "settle-on-me");
  await ana.pressButton("Mark all delivered");
  await captureScreen(ana, "settle-deliver-all");
});
