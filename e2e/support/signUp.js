const { randomUUID } = require("node:crypto");

const { readCode } = require("./recordedCodes");

/** Creates an account through the screens, up to the phone number step. */
module.exports = async function signUp(device, { name, address = "" }) {
  const email = `${randomUUID()}@example.com`;
  await device.pressButton("Sign in");
  await device.fillField("Email", email);
  await device.pressButton("Email me a code");
  await device.fillField("Six-digit code", await readCode("emails", email));
  await device.fillField("Your name", name);
  await device.fillField("Address (optional)", address);
  await device.pressButton("Continue");
};
