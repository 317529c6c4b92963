const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { readCode } = require("../support/recordedCodes");
const { stallRequests } = require("../support/stubRoute");

async function captureSheet(device, buttonName, screenshotName) {
  await device.pressButton(buttonName);
  await captureScreen(device, screenshotName);
  await device.pressButton("Close");
  await expect(device.getByRole("button", "Close")).toBeHidden();
}

function openLink(device, url) {
  return device.page.evaluate(
    (link) => window.totealong.services.linking.simulateIncomingUrl(link),
    url,
  );
}

test("a circle, its settings and a friend", async ({ openDevice }) => {
  const device = await openDevice({ email: "ana@example.com" });
  const circles = await device.listEntities("circles");
  const circleId = circles.find(({ name }) => name === "Maple Street").id;
  const users = await device.listEntities("users");
  const userId = users.find(({ displayName }) => displayName === "Rosa García").id;

  await device.navigateTo("MainTabs", { screen: "Circles" });
  await captureScreen(device, "circles-list");
  await device.navigateTo("Circle", { circleId });
  await captureScreen(device, "circles-board");
  await device.getByRole("tab", "People").click();
  await captureScreen(device, "circles-people");
  await captureSheet(device, "Remove Dan Kim", "circles-remove");

  await device.pressButton("Circle settings");
  await captureScreen(device, "circles-settings");
  await captureSheet(device, /Rename circle/, "circles-rename");
  await captureSheet(device, "Leave circle", "circles-leave");
  await captureSheet(device, "Delete circle", "circles-delete");
  await device.pressButton("Choose a new owner");
  await captureScreen(device, "circles-transfer-candidates");
  await captureSheet(device, "Dan Kim", "circles-transfer");

  await device.navigateTo("FriendProfile", { userId });
  await captureScreen(device, "friend-profile");
  await captureSheet(device, "Report Rosa", "friend-report");
  await captureSheet(device, "Block Rosa", "friend-block");
  await captureScreen(device, "friend-profile-details", {
    scrollTarget: device.getByRole("button", "Block Rosa"),
  });
});

test("starting a circle and inviting people", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });

  await device.navigateTo("MainTabs", { screen: "Circles" });
  await captureScreen(device, "circles-empty");
  await device.pressButton("Start a circle");
  await device.pressButton("Create circle");
  await captureScreen(device, "circles-create-invalid");
  await device.getByRole("radio", "Neighbours").click();
  await captureScreen(device, "circles-create");
  await device.pressButton("Create circle");
  await expect(device.getByText("Scan to join")).toBeVisible();
  await captureScreen(device, "invite-link");

  await device.pressButton("Invite from contacts");
  await device.fillField("Search contacts", "Zoe");
  await captureScreen(device, "invite-contacts-no-match");
  await device.fillField("Search contacts", "");
  await device.getByText("Ben Carter").click();
  await device.getByText("Abuela Carmen").click();
  await captureScreen(device, "invite-contacts");
  await device.pressButton("Text 2 people");
  await expect(device.getByText("In this circle")).toBeVisible();
  await captureScreen(device, "invite-sent");
  await expect(device.getByText(/as they join/)).toBeHidden();

  await device.pressButton("Invite people");
  await device.pressButton("Turn off: Link and QR code");
  await device.pressButton("Turn off");
  await expect(device.getByText("The link is off")).toBeVisible();
  await captureScreen(device, "invite-revoked");

  await device.setServiceState("contacts", { permission: "denied" });
  await device.pressButton("Invite from contacts");
  await captureScreen(device, "invite-contacts-denied");
  await device.pressButton("Back");

  await device.setServiceState("contacts", { permission: "limited" });
  await device.pressButton("Invite from contacts");
  await captureScreen(device, "invite-contacts-limited");
});

test("a circle and an invite with no signal", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.navigateTo("MainTabs", { screen: "Circles" });
  await device.setNetwork("offline");

  await device.pressButton("Start a circle");
  await device.fillField("Circle name", "St. Bartholomew’s Wednesday Supper Group");
  await device.pressButton("Create circle");
  await expect(device.getByRole("button", "Retry")).toBeVisible();
  await captureScreen(device, "invite-link-offline");

  await device.navigateTo("MainTabs", { screen: "Circles" }, { pop: true });
  await captureScreen(device, "circles-list-pending");
});

test("an invite link that cannot open yet", async ({ openDevice }) => {
  const owner = await openDevice({ displayName: "Ana Torres" });
  const circle = await createSharedCircle([owner]);
  const { url } = await owner.sendRequest("POST", "/invites", { circleId: circle.id });
  await captureScreen(await openDevice(null, { link: url }), "invite-signed-out");

  const device = await openDevice({ displayName: "Ben Carter" });
  await device.setNetwork("offline");
  await openLink(device, url);
  await captureScreen(device, "invite-prompt-offline");
  await device.pressButton("Close");

  await stallRequests(device, "/invites/*");
  await device.setNetwork("online");
  await openLink(device, url);
  await expect(device.getByText("Opening your invite")).toBeVisible();
  await captureScreen(device, "invite-prompt-loading");
});

test("joining, blocking and removal, with long names", async ({ openDevice }) => {
  const owner = await openDevice({ displayName: "Maria Guadalupe Fernández de la Cruz Paz" });
  const device = await openDevice({ displayName: "Ben Carter" });
  const circle = await createSharedCircle([owner], "St. Bartholomew’s Wednesday Supper Group");
  const invite = await owner.sendRequest("POST", "/invites", { circleId: circle.id });

  await device.pressButton("I have an invite link");
  await captureScreen(device, "invite-entry");
  await device.fillField("Invite link", "See you Wednesday!");
  await device.pressButton("Continue");
  await captureScreen(device, "invite-entry-invalid");
  await device.pressButton("Back");
  await openLink(device, `${invite.url}0`);
  await expect(device.getByText("Ask for a new invite")).toBeVisible();
  await captureScreen(device, "invite-expired");
  await openLink(device, invite.url);
  await expect(device.getByRole("button", "Join")).toBeVisible();
  await captureScreen(device, "invite-prompt");
  await device.pressButton("Join");
  await device.pressButton("Open");
  await device.getByRole("tab", "People").click();
  await captureScreen(device, "friend-member-view");

  await device.navigateTo("BlockList");
  await captureScreen(device, "friend-blocked-empty");
  await device.sendRequest("PUT", `/blocks/${owner.user.id}`);
  await device.requestSync();
  await captureScreen(device, "friend-blocked-list");
  await device.pressButton(/^Unblock /);
  await captureScreen(device, "friend-unblock");
  await device.pressButton("Cancel");
  await device.navigateTo("FriendProfile", { userId: owner.user.id });
  await captureScreen(device, "friend-blocked");

  await device.navigateTo("Circle", { circleId: circle.id });
  await owner.sendRequest("DELETE", `/circles/${circle.id}/members/${device.user.id}`);
  await expect(device.getByText("You’re no longer in this circle")).toBeVisible();
  await captureScreen(device, "friend-removed");
});

test("a pending invite on Home", async ({ openDevice }) => {
  const phoneNumber = "+16285550199";
  const owner = await openDevice({ displayName: "Ana Torres" });
  const device = await openDevice({ displayName: "Ben Carter" });
  const circle = await createSharedCircle([owner]);
  await device.sendRequest("POST", "/me/phone/codes", { phoneNumber });
  const code = await readCode("smsMessages", phoneNumber);
  await device.sendRequest("PUT", "/me/phone", { phoneNumber, code });

  await owner.sendRequest("POST", "/invites", { circleId: circle.id, phoneNumbers: [phoneNumber] });

  await expect(device.getByText("Ana Torres invited you")).toBeVisible();
  await captureScreen(device, "invite-pending");
});

for (const [name, serviceName, serviceState] of [
  ["invite-contacts-empty", "contacts", { contacts: [] }],
  ["invite-sms-unavailable", "sms", { composerResult: "unavailable" }],
]) {
  test(name, async ({ openDevice }) => {
    const device = await openDevice({ displayName: "Ana Torres" });
    const circle = await createSharedCircle([device]);
    await device.setServiceState(serviceName, serviceState);

    await device.navigateTo("ContactInvite", { circleId: circle.id });
    await captureScreen(device, name);
  });
}
