const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");
const { readCode } = require("../support/recordedCodes");

async function openProfile(openDevice, displayName = "Nina Patel") {
  const device = await openDevice({ email: `${test.info().title}@example.com`, displayName });
  await device.navigateTo("MainTabs", { screen: "OwnProfile" });
  return device;
}

test("profile", async ({ openDevice }) => {
  const device = await openProfile(openDevice);
  await device.sendRequest("PATCH", "/me", { address: "9 Cedar Ct", venmoHandle: "nina-patel" });
  await captureScreen(device, "account-profile");

  await device.getByRole("tab", "Dark").scrollIntoViewIfNeeded();
  await captureScreen(device, "account-profile-display");

  await device.pressButton(/Nina Patel/);
  await captureScreen(device, "account-details");

  await device.navigateTo("PaymentHandles");
  await device.fillField("Zelle email or mobile number", "555-0134");
  await device.pressButton("Save");
  await captureScreen(device, "account-payment-handles");
});

test("offline", async ({ openDevice }) => {
  const device = await openProfile(openDevice, "María Guadalupe Hernández de la Fuente");
  await device.setNetwork("offline");
  await device.pressButton(/Venmo and Zelle/);
  await device.fillField("Venmo username", "@lupe-hernandez");
  await device.pressButton("Save");
  await captureScreen(device, "account-profile-pending");

  await device.pressButton("Sign out");
  await captureScreen(device, "account-sign-out");
});

test("phone", async ({ openDevice }) => {
  const device = await openProfile(openDevice);
  await device.pressButton(/Phone number/);
  await device.fillField("Mobile number", "(628) 555-0172");
  await device.pressButton("Text me a code");
  const code = await readCode("smsMessages", "+16285550172");
  await captureScreen(device, "account-phone-code");

  await device.fillField("Six-digit code", code);
  await device.pressButton(/Verified, ends in 0172/);
  await captureScreen(device, "account-phone-verified");
});

test("deletion", async ({ openDevice }) => {
  const device = await openProfile(openDevice);
  await device.pressButton("Delete account");
  await captureScreen(device, "deletion-consequences");
  await device.pressButton("Delete my account");
  await captureScreen(device, "deletion-confirmation");
  await device.pressButton("Delete for good");
  await expect(device.getByText(/Your account is deleted/)).toBeVisible();
  await captureScreen(device, "deletion-done");
});

test("deletion page", async ({ page }) => {
  const path = "build/screenshots/light-en-390/deletion-page";
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${process.env.TEST_API_URL}/account-deletion`);
  await page.getByRole("textbox").fill("nobody@example.com");
  await page.screenshot({ path: `${path}-email.png` });

  await page.getByRole("button").click();
  await page.getByLabel("Six-digit code").fill(await readCode("emails", "nobody@example.com"));
  await page.screenshot({ path: `${path}-code.png` });

  await page.getByRole("button").click();
  await expect(page.getByRole("heading")).toHaveText("Nothing to delete");
  await page.screenshot({ path: `${path}-done.png` });
});
