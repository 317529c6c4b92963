const createDoneRun = require("../support/createDoneRun");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

test("the runner types prices and tax with Next, and the requester tips and pays", async ({
  openDevice,
}) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const rosa = await openDevice({ displayName: "Rosa García" });
  await ana.sendRequest("PATCH", "/me", { venmoHandle: "ana-torres" });
  const circle = await createSharedCircle([ana, rosa]);
  await createDoneRun(ana, circle, [[rosa, { Eggs: null, Bread: null }]]);

  await ana.getByText("1 drop-off to make").click();
  await ana.pressButton("Add 2 missing prices");
  await expect(ana.getByRole("textbox", "Price of Eggs")).toBeFocused();
  await ana.page.keyboard.type("4.49\n5.51\n.70");
  await ana.pressButton("Done");
  await ana.pressButton("Mark delivered");

  await rosa.getByText("You owe Ana $10.70").click();
  await rosa.getByRole("radio", "$3").click();
  await rosa.pressButton("Pay with Venmo");
  await rosa.pressButton("Yes, I paid");

  await expect(ana.getByText("Paid with Venmo")).toBeVisible();
  await expect(ana.getByText("$13.70")).toBeVisible();
});
