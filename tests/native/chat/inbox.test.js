import { screen } from "@testing-library/react-native";

import { buildInboxThread, buildMessage, THREAD } from "../../support/chat";
import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, CIRCLE_SNAPSHOT, DAN } from "../../support/users";

const BANNER_TITLE = "Rosa · Maple Street";

function renderInbox(threads) {
  return renderApp({ snapshot: { ...CIRCLE_SNAPSHOT, threads }, route: ["ThreadList"] });
}

async function renderAfterMessage({ message = buildMessage(1), ...options } = {}) {
  const app = await renderApp({ snapshot: CIRCLE_SNAPSHOT, ...options });
  await app.receiveEvent("message:new", message);
  await advanceTime();
  return app;
}

test("adds a live message to the server's unread count", async () => {
  const { receiveEvent } = await renderInbox([
    buildInboxThread(buildMessage(5), { unreadCount: 2 }),
  ]);

  await receiveEvent("message:new", buildMessage(6));

  expect(getButton(/Maple Street, 3 unread messages/)).toBeOnTheScreen();
});

test("does not count a message again when its event follows the sync", async () => {
  const { receiveEvent } = await renderInbox([buildInboxThread(buildMessage(5))]);

  await receiveEvent("message:new", buildMessage(5));

  expect(getButton(/Maple Street, 1 unread message/)).toBeOnTheScreen();
});

test("lists the thread with the latest message first", async () => {
  const oldMessage = buildMessage(1, { sentAt: "2026-01-01T12:00:00Z" });
  const { receiveEvent } = await renderInbox([buildInboxThread(oldMessage)]);

  await receiveEvent(
    "message:new",
    buildMessage(2, { threadType: "direct", threadId: DAN.id, senderId: DAN.id }),
  );

  expect(screen.getAllByRole("button", { name: /unread/ })[0]).toHaveAccessibleName(/^Dan Kim/);
});

test("starts a direct thread from the empty inbox", async () => {
  const { user, requests } = await renderInbox([]);

  await user.press(getButton("New chat"));
  await user.press(getButton(/Dan Kim/));

  expect(requests.at(-1).params).toMatchObject({ threadType: "direct", threadId: DAN.id });
});

test("opens the thread from the banner of an incoming message", async () => {
  const { user, getRouteName } = await renderAfterMessage();

  await user.press(screen.getByText(BANNER_TITLE));

  expect(getRouteName()).toBe("MessageThread");
});

test("shows no banner for the thread that is on screen", async () => {
  await renderAfterMessage({ route: ["MessageThread", THREAD] });

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

test("closes the banner when its thread is opened another way", async () => {
  const { user } = await renderAfterMessage({ route: ["ThreadList"] });

  await user.press(getButton(/Maple Street, 1 unread message/));

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

test("shows no banner for a muted circle", async () => {
  const memberships = CIRCLE_SNAPSHOT.memberships.map((membership) => ({
    ...membership,
    muted: true,
  }));

  await renderAfterMessage({ snapshot: { ...CIRCLE_SNAPSHOT, memberships } });

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

test("shows no banner for the user's own message", async () => {
  await renderAfterMessage({ message: buildMessage(1, { senderId: ANA.id }) });

  expect(screen.queryByText("Message 1")).not.toBeOnTheScreen();
});
