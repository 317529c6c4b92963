const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { failRequests, stallRequests } = require("../support/stubRoute");

async function sendMessage(device, body) {
  await device.fillField("Message", body);
  await device.pressButton("Send");
  await device.requestSync();
}

test("inbox", async ({ openDevice }) => {
  const device = await openDevice({ email: "maya@example.com" });
  await device.navigateTo("ThreadList");
  await captureScreen(device, "inbox");
  await device.navigateTo("ThreadPicker");
  await captureScreen(device, "inbox-picker");
  await device.fillField("Search by name", "Zoe");
  await captureScreen(device, "inbox-picker-no-match");
});

test("no chats", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Nina Patel" });
  await device.navigateTo("ThreadList");
  await captureScreen(device, "inbox-empty");
  await device.pressButton("New chat");
  await captureScreen(device, "inbox-picker-empty");
  await device.navigateTo("MessageThread", { threadType: "circle", threadId: randomUUID() });
  await expect(device.getByText("This chat is no longer available")).toBeVisible();
  await captureScreen(device, "chat-unavailable");
});

test("circle chat", async ({ openDevice }) => {
  const nina = await openDevice({ displayName: "Nina Patel" });
  const omar = await openDevice({ displayName: "Omar Haddad" });
  const circle = await createSharedCircle([nina, omar], "Cedar Court");
  const thread = { threadType: "circle", threadId: circle.id };
  await Promise.all([nina, omar].map((device) => device.navigateTo("MessageThread", thread)));
  await captureScreen(nina, "chat-empty");

  await sendMessage(omar, "Our lemon tree has gone wild");
  await sendMessage(omar, "There’s a box on the porch. Take as many as you like.");
  await sendMessage(nina, "Lemon bars it is! I’m going to Corner Market at five for sugar.");
  await sendMessage(omar, "Perfect, I’ll send you my list");
  await captureScreen(nina, "chat-thread");

  await nina.pressButton(/Perfect, I’ll send/);
  await captureScreen(nina, "chat-actions");
  await nina.pressButton("Close");

  await nina.setNetwork("offline");
  await sendMessage(nina, "On my way");
  await nina.fillField("Message", "Lemons and more lemons. ".repeat(43));
  await captureScreen(nina, "chat-pending-too-long");
});

test("direct chat", async ({ openDevice }) => {
  const nina = await openDevice({ displayName: "Nina Patel" });
  const omar = await openDevice({ displayName: "Omar Haddad" });
  const circle = await createSharedCircle([nina, omar]);
  await omar.navigateTo("MessageThread", { threadType: "direct", threadId: nina.user.id });
  await sendMessage(omar, "Your bag is by the front door");
  await captureScreen(nina, "chat-banner", { keepsBanners: true });

  await nina.sendRequest("DELETE", `/circles/${circle.id}`);
  await expect(omar.getByText(/You can still read this chat/)).toBeVisible();
  await captureScreen(omar, "chat-read-only");
});

test("slow and failed loading", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Nina Patel" });
  const circle = await createSharedCircle([device]);
  const thread = { threadType: "circle", threadId: circle.id };

  await stallRequests(device, "/messages*");
  await device.navigateTo("MessageThread", thread);
  await captureScreen(device, "chat-loading");
  await device.pressButton("Back");

  await failRequests(device, "/messages*");
  await device.navigateTo("MessageThread", thread);
  await expect(device.getByRole("button", "Retry")).toBeVisible();
  await captureScreen(device, "chat-failed");
});

test("long names", async ({ openDevice }) => {
  const nina = await openDevice({ displayName: "Nina Patel" });
  const maria = await openDevice({ displayName: "María Guadalupe Fernández de la Cruz Paz" });
  const circle = await createSharedCircle(
    [nina, maria],
    "St. Bartholomew’s Wednesday Supper Group",
  );
  await maria.navigateTo("MessageThread", { threadType: "direct", threadId: nina.user.id });
  await sendMessage(maria, "Could you bring the big coffee urn on Wednesday?");
  await maria.navigateTo("Circle", { circleId: circle.id, tab: "chat" });
  await sendMessage(maria, "We’re twelve for supper this week");

  await expect(nina.getByText("We’re twelve for supper this week")).toBeVisible();
  await nina.navigateTo("ThreadList");
  await captureScreen(nina, "inbox-long-names");
  await nina.navigateTo("Circle", { circleId: circle.id, tab: "chat" });
  await captureScreen(nina, "chat-long-names");
});
