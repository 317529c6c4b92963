const { defineConfig } = require("@playwright/test");
const which = require("which");

// Reduced motion keeps a passing highlight out of the images.
const CAPTURE_OPTIONS = { timeout: 600_000, use: { contextOptions: { reducedMotion: "reduce" } } };

module.exports = defineConfig({
  globalSetup: "./e2e/support/startServers.js",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: "dot",
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync("chromium"),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", ...CAPTURE_OPTIONS },
    { name: "listing", testDir: "e2e/listing", ...CAPTURE_OPTIONS },
  ],
});
