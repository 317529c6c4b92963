import { act, screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { INVITE } from "../../support/invites";
import { advanceTime, renderApp } from "../../support/renderApp";
import { CIRCLE, CIRCLE_SNAPSHOT } from "../../support/users";

function renderInviteRoute(routeName, { contactsState, smsState, isOnline } = {}) {
  return renderApp({
    snapshot: CIRCLE_SNAPSHOT,
    route: [routeName, { circleId: CIRCLE.id }],
    isOnline,
    responses: {
      [`GET /circles/${CIRCLE.id}/invites`]: { data: { invites: [INVITE] } },
      "POST /invites": { data: INVITE },
      [`DELETE /invites/${INVITE.token}`]: { status: 204 },
    },
    configureServices({ contacts, sms }) {
      contacts.setState(contactsState);
      sms.setState(smsState);
    },
  });
}

describe("inviting by link", () => {
  test("shares the link with the circle's name", async () => {
    const { user, services } = await renderInviteRoute("CircleInvite");

    await user.press(getButton("Share link"));

    expect(services.system.getState().sharedTexts).toEqual([
      `Join Maple Street on Totealong so we can share store runs: ${INVITE.url}`,
    ]);
  });

  test("does not ask for contacts", async () => {
    const { services } = await renderInviteRoute("CircleInvite");

    expect(services.contacts.getState().permission).toBe("undetermined");
  });

  test("offers a new link after revoking", async () => {
    const { user } = await renderInviteRoute("CircleInvite");

    await user.press(getButton("Turn off: Link and QR code"));
    await user.press(getButton("Turn off"));
    await advanceTime(1000);

    expect(getButton("Make a new link")).toBeOnTheScreen();
  });

  test("shows the QR code once the connection returns", async () => {
    const { services } = await renderInviteRoute("CircleInvite", { isOnline: false });
    expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();

    await act(async () => services.system.setState({ network: "online" }));
    await advanceTime();

    expect(screen.getByLabelText("QR code of the invite link")).toBeOnTheScreen();
  });
});

describe("inviting from contacts", () => {
  async function inviteTwoContacts(options) {
    const app = await renderInviteRoute("ContactInvite", options);
    await app.user.press(screen.getByRole("checkbox", { name: /Ben Carter/ }));
    await app.user.type(screen.getByLabelText("Search contacts"), "jose");
    await app.user.press(screen.getByRole("checkbox", { name: /José Ramírez/ }));
    await app.user.press(getButton("Text 2 people"));
    return app;
  }

  test("opens one SMS composer with both recipients and the link", async () => {
    const { services } = await inviteTwoContacts();

    expect(services.sms.getState().composedMessages).toEqual([
      { recipients: ["+14155550134", "+14155550119"], body: expect.stringContaining(INVITE.url) },
    ]);
  });

  test("sends only the picked numbers to the server", async () => {
    const { requests } = await inviteTwoContacts();

    expect(requests.find(({ url }) => url === "/invites").data).toEqual({
      circleId: CIRCLE.id,
      phoneNumbers: ["+14155550134", "+14155550119"],
    });
  });

  test.each([
    ["cancelled", 1],
    ["sent", 0],
    ["unknown", 0],
  ])("composer result %s revokes %i invites", async (composerResult, revocationCount) => {
    const { requests } = await inviteTwoContacts({ smsState: { composerResult } });

    expect(requests.filter(({ method }) => method === "DELETE")).toHaveLength(revocationCount);
  });

  test.each([
    ["contacts are denied", { contactsState: { promptResult: "denied" } }],
    ["the device has no SMS", { smsState: { composerResult: "unavailable" } }],
    ["there are no contacts", { contactsState: { contacts: [] } }],
  ])("offers the link when %s", async (_condition, options) => {
    const { user, services } = await renderInviteRoute("ContactInvite", options);

    await user.press(getButton("Share link"));

    expect(services.system.getState().sharedTexts).toEqual([expect.stringContaining(INVITE.url)]);
  });

  test("lists contacts after access is granted in Settings", async () => {
    const { services } = await renderInviteRoute("ContactInvite", {
      contactsState: { permission: "denied" },
    });

    await act(async () => services.system.setState({ isForeground: false }));
    services.contacts.setState({ permission: "granted" });
    await act(async () => services.system.setState({ isForeground: true }));

    expect(screen.getByRole("checkbox", { name: /Ben Carter/ })).toBeOnTheScreen();
  });

  test("lists more contacts after limited access is widened", async () => {
    const { user } = await renderInviteRoute("ContactInvite", {
      contactsState: { permission: "limited" },
    });
    expect(screen.queryByText("Marcus Bell")).not.toBeOnTheScreen();

    await user.press(getButton("Choose more"));

    expect(screen.getByText("Marcus Bell")).toBeOnTheScreen();
  });
});
