import { screen } from "@testing-library/react-native";

import { ANA, CIRCLE_SNAPSHOT, DAN, ROSA } from "../../support/people";
import { buildReceipt, buildReceiptSnapshot } from "../../support/receipts";
import { advanceTime, renderApp } from "../../support/renderApp";

const getButton = (name) => screen.getByRole("button", { name });

async function renderSurpriseForm(text) {
  const app = await renderApp({
    snapshot: CIRCLE_SNAPSHOT,
    route: ["Surprise", { userId: ROSA.id }],
    isOnline: false,
  });
  await app.user.paste(screen.getByLabelText("What will you bring?"), text);
  return app;
}

async function renderPendingSurprise() {
  const app = await renderSurpriseForm("Tulips");
  await app.user.press(getButton("Plan the surprise"));
  await advanceTime();
  return app;
}

async function renderReceivedSurprise() {
  const request = { surprise: true, status: "delivered", deliveredAt: new Date().toISOString() };
  const receipt = buildReceipt({
    runner: DAN,
    requester: ANA,
    pricesByText: { Tulips: null },
    request,
  });
  const app = await renderApp({ snapshot: buildReceiptSnapshot(receipt) });
  await app.user.press(getButton(/Dan brought you something/));
  return app;
}

test("shows a planned surprise on Home", async () => {
  const { getRouteName } = await renderPendingSurprise();

  expect(getRouteName()).toBe("Home");
  expect(screen.getByText("Tulips")).toBeOnTheScreen();
});

test.each(["Mark delivered", "Cancel the surprise for Rosa"])(
  "%s removes the surprise from Home",
  async (name) => {
    const { user } = await renderPendingSurprise();

    await user.press(getButton(name));

    expect(screen.queryByText("Tulips")).not.toBeOnTheScreen();
  },
);

test("names the limit for a text that is too long", async () => {
  await renderSurpriseForm("x".repeat(121));

  expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 120 characters or fewer.");
});

test("hides a received surprise until it is unwrapped", async () => {
  await renderReceivedSurprise();

  expect(screen.queryByText("Tulips")).not.toBeOnTheScreen();
});

test("unwrapping reveals the surprise", async () => {
  const { user } = await renderReceivedSurprise();

  await user.press(getButton("Unwrap it"));

  expect(screen.getByText("Tulips")).toBeOnTheScreen();
});
