const { test: baseTest, expect } = require("@playwright/test");

const BrowserDevice = require("./BrowserDevice");

/** Chromium logs every 4xx and 5xx response, which tests cause on purpose. */
function isUnexpectedMessage(message) {
  return (
    ["warning", "error"].includes(message.type()) &&
    !message.text().startsWith("Failed to load resource")
  );
}

const test = baseTest.extend({
  /**
   * `openDevice({email})` signs in to a demo account, `openDevice({displayName})` to a new one, and
   * `openDevice()` to none. An uncaught error, console error or console warning fails the test.
   */
  openDevice: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (account, query) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        timezoneId: "America/Los_Angeles",
      });
      contexts.push(context);
      const device = new BrowserDevice(await context.newPage());
      device.page.on("pageerror", (error) => pageErrors.push(error.stack));
      device.page.on("console", (message) => {
        if (isUnexpectedMessage(message)) {
          pageErrors.push(message.text());
        }
      });
      await device.launchApp(query);
      if (account) {
        await device.signIn(account);
      }
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

module.exports = { test, expect };
