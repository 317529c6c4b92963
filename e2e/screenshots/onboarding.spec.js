const captureScreen = require("../support/captureScreen");
const { test, expect } = require("../support/fixtures");
const { readCode } = require("../support/recordedCodes");

const EMAIL = "nina.patel@example.com";

test("sign-up", async ({ openDevice }) => {
  const device = await openDevice();
  await captureScreen(device, "onboarding-welcome");

  await device.pressButton("Sign in");
  await captureScreen(device, "onboarding-email");
  await device.fillField("Email", "nina.patel@example");
  await device.pressButton("Email me a code");
  await captureScreen(device, "onboarding-email-invalid");

  await device.fillField("Email", EMAIL);
  await device.setNetwork("offline");
  await device.pressButton("Email me a code");
  await captureScreen(device, "onboarding-email-offline");

  await device.setNetwork("online");
  await device.pressButton("Email me a code");
  const code = await readCode("emails", EMAIL);
  await device.fillField("Six-digit code", "481");
  await captureScreen(device, "onboarding-code");
  await device.fillField("Six-digit code", code === "000000" ? "000001" : "000000");
  await expect(device.getByText(/That code isn’t right/)).toBeVisible();
  await captureScreen(device, "onboarding-code-incorrect");

  await device.fillField("Six-digit code", code);
  await device.fillField("Your name", "Nina Patel");
  await captureScreen(device, "onboarding-profile");
  await device.pressButton("Continue");
  await captureScreen(device, "onboarding-phone");
});

test("tour", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Nina Patel" });
  await device.navigateTo("Tour");

  await captureScreen(device, "tour-1");
  for (const cardNumber of [2, 3, 4, 5]) {
    await device.pressButton("Next");
    await captureScreen(device, `tour-${cardNumber}`);
  }
});

test("expired session", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Nina Patel" });

  await device.sendRequest("DELETE", "/auth/session");

  await expect(device.getByText(/You were signed out/)).toBeVisible();
  await captureScreen(device, "onboarding-welcome-expired");
});
