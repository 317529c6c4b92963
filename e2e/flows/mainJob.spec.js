const { test, expect } = require("../support/fixtures");
const { fetchRecordedMessages } = require("../support/recordedCodes");
const signUp = require("../support/signUp");

async function finishOnboarding(device, profile) {
  await signUp(device, profile);
  await device.pressButton("Not now");
  await device.pressButton("Skip");
  await expect(device.getByText("No runs yet — start a circle")).toBeVisible();
}

async function copyInviteLink(device) {
  await device.pressButton("Copy link");
  return (await device.getServiceState("system")).clipboardText;
}

async function enterPrice(device, itemText, priceText) {
  await device.fillField(`Price of ${itemText}`, priceText);
  await device.getByRole("textbox", `Price of ${itemText}`).blur();
}

async function listPushKinds(device) {
  const [profile] = await device.listEntities("profiles");
  const { pushNotifications } = await fetchRecordedMessages();
  return pushNotifications.filter(({ userId }) => userId === profile.id).map(({ kind }) => kind);
}

test("two users go from sign-up to a paid receipt", async ({ openDevice }) => {
  test.slow();
  const dan = await openDevice();
  const rosa = await openDevice();

  await test.step("both sign up with an emailed code", async () => {
    await finishOnboarding(dan, { name: "Dan Kim" });
    await finishOnboarding(rosa, { name: "Rosa García", address: "18 Maple St" });
  });

  await test.step("Dan adds payment handles", async () => {
    await dan.pressTab("Profile");
    await dan.pressButton(/Venmo and Zelle/);
    await dan.fillField("Venmo username", "@dan-kim");
    await dan.fillField("Zelle email or mobile number", "dan.kim@example.com");
    await dan.pressButton("Save");
    await expect(dan.getByText("@dan-kim")).toBeVisible();
    await dan.pressTab("Home");
  });

  await test.step("Dan creates a circle, and a link that he revokes is rejected", async () => {
    await dan.pressButton("Start a circle");
    await dan.fillField("Circle name", "Maple Street");
    await dan.pressButton("Create circle");
    const link = await copyInviteLink(dan);
    await dan.pressButton(/^Turn off/);
    await expect(dan.getByText("Turn off this invite?")).toBeVisible();
    await dan.pressButton("Turn off");
    await expect(dan.getByText("The link is off")).toBeVisible();
    await rosa.launchApp({ link });
    await expect(rosa.getByText("Ask for a new invite")).toBeVisible();
  });

  await test.step("Rosa joins through a new link", async () => {
    await dan.pressButton("Make a new link");
    await rosa.launchApp({ link: await copyInviteLink(dan) });
    await expect(rosa.getByText("Join Maple Street?")).toBeVisible();
    await rosa.pressButton("Join");
    await dan.pressButton("Back");
    await expect(dan.getByText("Rosa García")).toBeVisible();
    await dan.pressButton("Back");
  });

  await test.step("Dan goes live and Rosa sees the run", async () => {
    await dan.pressButton("Go live");
    await dan.fillField("Search for a store", "corner market");
    await dan
      .getByRole("radio", /^Corner Market/)
      .first()
      .click();
    await dan.getByRole("radio", "30 min").click();
    await dan.pressButton("Tell Maple Street");
    await expect(rosa.getByText("Dan is heading to Corner Market")).toBeVisible();
  });

  await test.step("Rosa's pasted list reaches Dan as three items", async () => {
    await rosa.pressButton("Add my list");
    await rosa.fillField("Add an item", "eggs\n- bread\n\nmilk");
    await rosa.pressButton("Add 3 items");
    await rosa.pressButton("Send 3 items to Dan");
    await expect(dan.page.getByRole("checkbox")).toHaveText([/eggs/, /bread/, /milk/]);
    await expect(rosa.getByText("Seen")).toBeVisible();
  });

  await test.step("Rosa sees the arrival, a checked item and its price", async () => {
    await dan.pressButton("I’ve arrived");
    await expect(rosa.getByText("Dan is at Corner Market")).toBeVisible();
    await dan.getByRole("checkbox", "eggs").click();
    await enterPrice(dan, "eggs", "7.50");
    await expect(rosa.getByRole("img", "In the cart")).toHaveCount(1);
    await expect(rosa.getByText("$7.50").first()).toBeVisible();
  });

  await test.step("an item checked offline is pending until Dan reconnects", async () => {
    const pendingIcons = dan.getByRole("img", "Waiting to send");
    await expect(pendingIcons).toHaveCount(0);
    await dan.setNetwork("offline");
    await dan.getByRole("checkbox", "bread").click();
    await expect(pendingIcons).toHaveCount(1);
    await dan.setNetwork("online");
    await expect(pendingIcons).toHaveCount(0);
    await expect(rosa.getByRole("img", "In the cart")).toHaveCount(2);
  });

  await test.step("Dan finishes, adds a gift and delivers", async () => {
    await enterPrice(dan, "bread", "8");
    await dan.getByRole("checkbox", "milk").click();
    await enterPrice(dan, "milk", "4,50");
    await dan.pressButton("Done shopping");
    await dan.pressButton("A gift for Rosa");
    await dan.fillField("Your gift", "5");
    await dan.pressButton("Save");
    await expect(dan.getByText("$15.00")).toBeVisible();
    await expect(dan.getByText(/18 Maple St/)).toBeVisible();
    await dan.pressButton("Mark delivered");
  });

  await test.step("Rosa sees the receipt waived, then marked paid, and Dan reopens it", async () => {
    await rosa.pressButton("See my receipt");
    await dan.pressButton("Taking care of this one");
    await expect(rosa.getByText(/Dan took care of this one/)).toBeVisible();
    await dan.pressButton("Reopen");
    await dan.pressButton("Mark paid");
    await expect(rosa.getByText(/Dan marked it paid/)).toBeVisible();
    await dan.pressButton("Reopen");
    await dan.pressButton("Mark unpaid");
  });

  await test.step("Rosa tips and pays the net amount with Venmo", async () => {
    await rosa.getByRole("radio", "$3").click();
    await expect(dan.getByText("$18.00")).toBeVisible();
    await expect(rosa.getByRole("button", "Pay with Zelle")).toBeVisible();
    await rosa.pressButton("Pay with Venmo");
    await rosa.pressButton("Yes, I paid");
    await expect(rosa.getByRole("button", "Yes, I paid")).toBeHidden();
    const { openedUrls } = await rosa.getServiceState("linking");
    expect(openedUrls).toEqual([expect.stringMatching(/^venmo:.*dan-kim.*amount=18\.00/)]);
    await expect(dan.getByText("Paid with Venmo")).toBeVisible();
  });

  await test.step("the paid receipt is in Rosa's Receipts after a restart", async () => {
    await rosa.launchApp();
    await rosa.pressTab("Receipts");
    await rosa.pressButton(/Corner Market/);
    await expect(rosa.getByText("Paid with Venmo")).toBeVisible();
    await rosa.pressButton("Back");
  });

  await test.step("each push was sent once", async () => {
    await expect.poll(() => listPushKinds(rosa)).toEqual(["runLive", "delivered"]);
    await expect.poll(() => listPushKinds(dan)).toEqual(["listAdded"]);
  });

  await test.step("a second run disappears from Rosa's Home when Dan cancels it", async () => {
    await dan.launchApp();
    await dan.pressButton("Go live");
    await dan
      .getByRole("radio", /^Corner Market/)
      .first()
      .click();
    await dan.pressButton("Tell Maple Street");
    await rosa.pressTab("Home");
    await expect(rosa.getByText("Dan is heading to Corner Market")).toBeVisible();
    await dan.pressButton("Run options");
    await dan.pressButton("Cancel run");
    await dan.pressButton("Yes, cancel it");
    await expect(rosa.getByText("Nobody’s out right now")).toBeVisible();
  });

  await test.step("Rosa switches to dark and to Spanish in Profile", async () => {
    await rosa.pressTab("Profile");
    await rosa.pressTab("Dark");
    await expect(rosa.getByRole("tab", "Dark")).toHaveAttribute("aria-selected", "true");
    await rosa.pressTab("Español");
    await rosa.pressTab("Inicio");
    await expect(rosa.getByText("Nadie anda de compras")).toBeVisible();
  });

  await test.step("Dan signs out", async () => {
    await dan.pressTab("Profile");
    await dan.pressButton("Sign out");
    await expect(dan.getByText("Sign out?")).toBeVisible();
    await dan.pressButton("Sign out");
    await expect(dan.getByRole("button", "Sign in")).toBeVisible();
  });
});
