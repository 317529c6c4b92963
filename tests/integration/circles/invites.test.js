import { randomUUID } from "node:crypto";

import { deleteMembership } from "../../../api/circles";
import { postInvite } from "../../../api/invites";
import { updateProfile } from "../../../state/account/mutations";
import { requestSignInCode, signInWithCode } from "../../../state/account/thunks";
import { selectInvitePreview, selectInviteToken } from "../../../state/circles/inviteLink";
import { ensureCircleInvites, inviteContacts } from "../../../state/circles/invites";
import { createCircle } from "../../../state/circles/mutations";
import { selectFriends } from "../../../state/circles/selectors";
import { endSession } from "../../../state/session";
import { createSharedCircle } from "../../support/circles";
import { Device, startDevice, waitUntil } from "../../support/devices";

let owner;
let circle;

beforeEach(async () => {
  owner = await startDevice("Ana");
  circle = await createSharedCircle([owner]);
});

async function sendContactsInvite() {
  await owner.dispatch(inviteContacts(circle.id, ["+14155550134", "+14155550119"]));
  return owner.services.sms.getState().composedMessages[0].body.match(/http\S+/)[0];
}

async function launchSignedOutDevice(initialUrl) {
  const device = new Device();
  await device.launchApp({ configureServices: ({ linking }) => linking.setState({ initialUrl }) });
  await waitUntil(() => selectInviteToken(device.getState()));
  return device;
}

async function signUp(device, displayName) {
  const email = `${randomUUID()}@example.com`;
  async function findEmail() {
    const { emails } = await device.sendRequest({ method: "GET", url: "/dev/messages" });
    return emails.find(({ to }) => to === email);
  }
  await device.dispatch(requestSignInCode(email));
  await waitUntil(findEmail);
  const [code] = (await findEmail()).body.match(/\d{6}/);
  await device.dispatch(signInWithCode(email, code));
  device.dispatch(updateProfile({ displayName }));
}

async function waitForPreview(device) {
  await waitUntil(() => selectInvitePreview(device.getState()).isResolved);
  return selectInvitePreview(device.getState()).preview;
}

async function listFriendNames(device) {
  await device.requestSync();
  return selectFriends(device.getState()).map((friend) => friend.displayName);
}

test("a recipient who signs up through the texted link appears as a member", async () => {
  const recipient = await launchSignedOutDevice(await sendContactsInvite());

  await signUp(recipient, "Ben");
  await waitForPreview(recipient);

  expect(await listFriendNames(owner)).toEqual(["Ben"]);
});

test("a link survives a restart before sign-up", async () => {
  const recipient = await launchSignedOutDevice(await sendContactsInvite());

  await recipient.restartApp();
  await signUp(recipient, "Ben");

  expect(await waitForPreview(recipient)).toMatchObject({ circleId: circle.id });
});

test("a shared link asks even a new user", async () => {
  const { url } = await owner.sendRequest(postInvite({ circleId: circle.id }));
  const recipient = await launchSignedOutDevice(url);

  await signUp(recipient, "Ben");

  expect(await waitForPreview(recipient)).toMatchObject({
    circleName: "Maple Street",
    circleId: null,
  });
});

test("a texted link asks an existing user", async () => {
  const recipient = await launchSignedOutDevice(await sendContactsInvite());

  await recipient.signIn("Ben");

  expect(await waitForPreview(recipient)).toMatchObject({
    circleName: "Maple Street",
    circleId: null,
  });
});

test("sign-out discards an unanswered link", async () => {
  const recipient = await launchSignedOutDevice(await sendContactsInvite());
  await recipient.signIn("Ben");

  await recipient.dispatch(endSession());

  expect(selectInviteToken(recipient.getState())).toBeNull();
});

test("a circle whose creation is still queued gets a link", async () => {
  const circleId = randomUUID();
  owner.dispatch(createCircle({ id: circleId, name: "Family" }));

  expect(await owner.dispatch(ensureCircleInvites(circleId))).toMatchObject([{ circleId }]);
});

test("a circle's shared link is reused", async () => {
  const invites = await owner.dispatch(ensureCircleInvites(circle.id));

  expect(await owner.dispatch(ensureCircleInvites(circle.id))).toEqual(invites);
});

test("removal clears the circle from the member's open app", async () => {
  const member = await startDevice("Rosa");
  const sharedCircle = await createSharedCircle([owner, member]);

  await owner.sendRequest(deleteMembership(sharedCircle.id, member.user.id));
  await waitUntil(() => !member.getEntity("circles", sharedCircle.id));

  expect([...member.listEntities("memberships"), ...member.listEntities("users")]).toEqual([]);
});
