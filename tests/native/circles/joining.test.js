import { act, screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { INVITE } from "../../support/invites";
import { advanceTime, renderApp } from "../../support/renderApp";
import { CIRCLE } from "../../support/users";

const INVITE_PATH = `/invites/${INVITE.token}`;
const PREVIEW = {
  circleName: "Maple Street",
  inviterName: "Dan Kim",
  isForContacts: false,
  circleId: null,
};
const RESPONSES = {
  [`GET ${INVITE_PATH}`]: { data: PREVIEW },
  [`POST ${INVITE_PATH}/accept`]: { data: CIRCLE },
};

async function openInviteLink({ responses, ...options } = {}) {
  const app = await renderApp({ ...options, responses: { ...RESPONSES, ...responses } });
  await act(async () => app.services.linking.simulateIncomingUrl(INVITE.url));
  await advanceTime();
  return app;
}

describe("an invite link", () => {
  test("asks before joining the named circle", async () => {
    const { requests } = await openInviteLink();

    expect(screen.getByText("Join Maple Street?")).toBeOnTheScreen();
    expect(requests.map(({ url }) => url)).not.toContain(`${INVITE_PATH}/accept`);
  });

  test("confirms the join", async () => {
    const { user } = await openInviteLink();

    await user.press(getButton("Join"));
    await advanceTime();

    expect(screen.getByText("You’re in Maple Street")).toBeOnTheScreen();
  });

  test("asks for a new invite when it has expired", async () => {
    await openInviteLink({
      responses: { [`GET ${INVITE_PATH}`]: { status: 410, data: { code: "inviteExpired" } } },
    });

    expect(screen.getByText("Ask for a new invite")).toBeOnTheScreen();
  });

  test("names the limit when the circle is full", async () => {
    const rejection = { status: 422, data: { code: "circleFull", details: { limit: 200 } } };
    const { user } = await openInviteLink({
      responses: { [`POST ${INVITE_PATH}/accept`]: rejection },
    });

    await user.press(getButton("Join"));

    expect(screen.getByText("This circle is full: it holds 200 people.")).toBeOnTheScreen();
  });

  test("can be retried after it was opened offline", async () => {
    const { user, services } = await openInviteLink({ isOnline: false });
    await act(async () => services.system.setState({ network: "online" }));

    await user.press(getButton("Retry"));

    expect(screen.getByText("Join Maple Street?")).toBeOnTheScreen();
  });
});

describe("the link entry screen", () => {
  async function submitClipboardText(clipboardText) {
    const { user, services } = await renderApp({
      route: ["InviteLinkEntry"],
      responses: RESPONSES,
    });
    await act(async () => services.system.setState({ clipboardText }));
    await user.press(getButton("Paste"));
    await user.press(getButton("Continue"));
  }

  test("opens the link inside a pasted message", async () => {
    await submitClipboardText(`Come join us! ${INVITE.url}`);

    expect(screen.getByText("Join Maple Street?")).toBeOnTheScreen();
  });

  test("says when the clipboard is empty", async () => {
    const { user } = await renderApp({ route: ["InviteLinkEntry"] });

    await user.press(getButton("Paste"));

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t find an invite link/);
  });

  test("says when the text has no link", async () => {
    await submitClipboardText("see you at 5");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t find an invite link/);
  });
});

describe("a pending invite on Home", () => {
  test.each([
    ["Join", "accept"],
    ["No thanks", "decline"],
  ])("answers %s with %s", async (buttonName, action) => {
    const pendingInvites = [{ id: INVITE.id, version: 1, token: INVITE.token, ...PREVIEW }];
    const { user, requests } = await renderApp({ snapshot: { pendingInvites } });

    await user.press(getButton(buttonName));

    expect(requests).toContainEqual({ method: "POST", url: `${INVITE_PATH}/${action}` });
  });
});
