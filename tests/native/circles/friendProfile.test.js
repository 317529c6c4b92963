import { screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { CIRCLE_SNAPSHOT, DAN, ROSA } from "../../support/users";

const BLOCKED_SNAPSHOT = {
  ...CIRCLE_SNAPSHOT,
  users: [{ ...ROSA, address: null, isRestricted: true }, DAN],
  blocks: [{ id: "block-1", version: 1, blockedId: ROSA.id }],
};

function renderProfile(options) {
  return renderApp({
    snapshot: CIRCLE_SNAPSHOT,
    route: ["FriendProfile", { userId: ROSA.id }],
    ...options,
  });
}

async function submitReport(options) {
  const app = await renderProfile(options);
  await app.user.press(getButton("Report Rosa"));
  await app.user.press(screen.getByRole("radio", { name: "Spam" }));
  await app.user.paste(screen.getByLabelText(/Anything to add/), "Sells things");
  await app.user.press(getButton("Send report"));
  return app;
}

test("copies a friend's address", async () => {
  const { user, services } = await renderProfile();

  await user.press(getButton("Copy Address"));

  expect(services.system.getState().clipboardText).toBe("18 Maple St");
});

test("blocks a friend after confirmation", async () => {
  const { user, requests } = await renderProfile();

  await user.press(getButton("Block Rosa"));
  await user.press(getButton("Block"));

  expect(requests).toContainEqual({ method: "PUT", url: `/blocks/${ROSA.id}` });
});

test("offers no chat with a blocked user", async () => {
  await renderProfile({ snapshot: BLOCKED_SNAPSHOT });

  expect(screen.getByText("You blocked Rosa")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Message Rosa" })).not.toBeOnTheScreen();
});

test("unblocks from the block list", async () => {
  const { user, requests } = await renderApp({
    snapshot: BLOCKED_SNAPSHOT,
    route: ["BlockList"],
  });

  await user.press(getButton("Unblock Rosa"));
  await user.press(screen.getByLabelText("Unblock"));

  expect(requests).toContainEqual({ method: "DELETE", url: `/blocks/${ROSA.id}` });
});

test("sends a report with its reason and details", async () => {
  const { requests } = await submitReport();

  expect(requests).toContainEqual({
    method: "POST",
    url: "/reports",
    data: { userId: ROSA.id, reason: "spam", details: "Sells things" },
  });
});

test("keeps the details of a report that could not be sent", async () => {
  await submitReport({ isOnline: false });

  expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Sells things")).toBeOnTheScreen();
});
