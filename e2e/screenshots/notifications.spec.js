const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { postList, postRun } = require("../support/shoppingRuns");

test("notification banner, list and settings", async ({ openDevice }) => {
  const member = await openDevice({ displayName: "Ana Torres" });
  const runner = await openDevice({ displayName: "Dan Kim" });
  const circle = await createSharedCircle([runner, member]);

  async function startRunWithList(chainName) {
    const run = await postRun(runner, circle, { chainName });
    return postList(member, run, ["Eggs"]);
  }

  await member.navigateTo("NotificationList");
  await captureScreen(member, "notifications-empty");

  await member.pressButton("Back");
  const cancelledRequest = await startRunWithList("Oak Pharmacy");
  await runner.sendRequest("PATCH", `/runs/${cancelledRequest.runId}`, { status: "cancelled" });
  const request = await startRunWithList("Corner Market");
  await captureScreen(member, "notifications-banner", { keepsBanners: true });

  await member.navigateTo("NotificationList");
  await runner.sendRequest("PATCH", `/runs/${request.runId}`, { status: "done" });
  const surprise = { id: randomUUID(), recipientId: member.user.id, text: "Oat latte" };
  await runner.sendRequest("POST", "/surprises", surprise);
  await runner.sendRequest("PATCH", `/requests/${surprise.id}`, { status: "delivered" });
  await expect(member.getByText("Dan Kim brought you a surprise")).toHaveCount(2);
  await member.pressButton("Dismiss");
  await captureScreen(member, "notifications-list");

  await member.pressButton("Notification settings");
  await captureScreen(member, "notifications-settings");
});

test("notification permission", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await createSharedCircle([device, await openDevice({ displayName: "Dan Kim" })]);

  await device.setServiceState("notifications", { permission: "undetermined" });
  await device.requestSync();
  await captureScreen(device, "notifications-prompt");

  await device.setServiceState("notifications", { permission: "denied" });
  await device.requestSync();
  await captureScreen(device, "notifications-denied");

  await device.navigateTo("NotificationSettings");
  await captureScreen(device, "notifications-settings-denied");
});
