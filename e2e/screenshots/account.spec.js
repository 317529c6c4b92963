const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");
const { readCode } = require("../support/recordedCodes");

async function openProfile(openDevice, displayName = "Nina Patel") {
  const device = await openDevice({ email: `nina.${test.info().title}@example.com`, displayName });
  await device.navigateTo("MainTabs", { screen: "OwnProfile" });
  return device;
}

test("profile", async ({ openDevice }) => {
  const device = await openProfile(openDevice);
  await device.sendRequest("PATCH", "/me", { address: "9 Cedar Ct", venmoHandle: "nina-patel" });
  await captureScreen(device, "account-profile");

  await captureScreen(device, "account-profile-display", {
    scrollTarget: device.getByRole("tab", "Dark"),
  });
  await captureScreen(device, "account-profile-end", {
    scrollTarget: device.getByRole("link", "Privacy policy"),
  });

  await device.pressButton(/Nina Patel/);
  await captureScreen(device, "account-details");
  await device.fillField("Your name", "");
  await device.pressButton("Save");
  await captureScreen(device, "account-details-invalid");
  await device.pressButton("Back");
  await captureScreen(device, "account-details-discard");
  await device.pressButton("Leave");
  await expect(device.getByText("Name and address")).toBeHidden();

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
  await device.fillField("Mobile number", "+52 55 5550 0101");
  await device.pressButton("Text me a code");
  await captureScreen(device, "account-phone-outside-us", {
    scrollTarget: device.getByText(/We can only text US numbers/),
  });

  await device.fillField("Mobile number", "(628) 555-0172");
  await device.pressButton("Text me a code");
  const code = await readCode("smsMessages", "+16285550172");
  await captureScreen(device, "account-phone-code");

  await device.fillField("Six-digit code", code);
  await device.pressButton(/Verified, ends in 0172/);
  await captureScreen(device, "account-phone-verified");
  await device.pressButton("Remove number");
  await captureScreen(device, "account-phone-remove");
});

test("deletion", async ({ openDevice }) => {
  const device = await openProfile(openDevice);
  await device.pressButton("Delete account");
  await captureScreen(device, "deletion-consequences");
  await device.pressButton("Delete my account");
  await captureScreen(device, "deletion-confirmation");
  await device.setNetwork("offline");
  await device.pressButton("Delete for good");
  await captureScreen(device, "deletion-offline");
  await device.setNetwork("online");
  await device.pressButton("Delete for good");
  await expect(device.getByText(/Your account is deleted/)).toBeVisible();
  await captureScreen(device, "deletion-done");
});
