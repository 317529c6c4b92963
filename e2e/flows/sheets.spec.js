const { test, expect } = require("../support/fixtures");

test("pressing the backdrop closes a sheet", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.pressTab("Profile");
  await device.pressButton("Sign out");
  // hover() waits until the sheet has stopped moving.
  await device.getByRole("button", "Cancel").hover();

  await device.page.mouse.click(195, 30);

  await expect(device.getByRole("button", "Cancel")).toBeHidden();
});
