import { screen } from "@testing-library/react-native";

import { getButton, pressButton } from "../../support/interactions";
import { buildReceipt, buildReceiptSnapshot } from "../../support/receipts";
import { advanceTime, renderApp } from "../../support/renderApp";
import { buildLiveRun } from "../../support/runs";
import { ANA, CIRCLE_SNAPSHOT, DAN, ROSA } from "../../support/users";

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

function renderRunWithSurprise(itemFields) {
  const run = buildLiveRun(ANA, { status: "arrived", arrivedAt: new Date().toISOString() });
  const surprise = { id: "surprise", version: 1, surprise: true };
  const request = { runId: run.id, runnerId: ANA.id, requesterId: ROSA.id, status: "open" };
  const item = { requestId: surprise.id, text: "Tulips", priceCents: null, ...itemFields };
  return renderApp({
    snapshot: {
      ...CIRCLE_SNAPSHOT,
      runs: [run],
      requests: [{ ...surprise, ...request, addedItemCount: 0, seenItemCount: 0 }],
      items: [{ ...surprise, ...item }],
    },
    route: ["Run", { runId: run.id }],
    isOnline: false,
  });
}

async function renderReceivedSurprise(itemFields) {
  const request = { surprise: true, status: "delivered", deliveredAt: new Date().toISOString() };
  const receipt = buildReceipt({
    runner: DAN,
    requester: ANA,
    pricesByText: { Tulips: null },
    request,
  });
  const items = [{ ...receipt.items[0], ...itemFields }];
  const app = await renderApp({ snapshot: buildReceiptSnapshot({ ...receipt, items }) });
  await app.user.press(getButton(/Dan brought you something/));
  return app;
}

test("shows a planned surprise on Home", async () => {
  const { getRouteName } = await renderPendingSurprise();

  expect(getRouteName()).toBe("Home");
  expect(screen.getByText("Tulips")).toBeOnTheScreen();
});

test("removes a cancelled surprise from Home", async () => {
  await renderPendingSurprise();

  await pressButton("Cancel the surprise for Rosa");

  expect(screen.queryByText("Tulips")).not.toBeOnTheScreen();
});

test.each([
  ["Yes, it’s delivered", ["surprises/create", "requests/deliver"]],
  ["Not yet", ["surprises/create"]],
])("answering the delivery confirmation with %j queues %j", async (answer, expectedTypes) => {
  const { getQueuedMutations } = await renderPendingSurprise();
  await pressButton("Mark delivered");

  await pressButton(answer);

  expect(getQueuedMutations().map(({ type }) => type)).toEqual(expectedTypes);
});

test("does not say that an unchecked surprise returns to a list", async () => {
  await renderRunWithSurprise();

  await pressButton("Done shopping");

  expect(screen.getByText("A surprise: it goes on nobody’s list")).toBeOnTheScreen();
  expect(screen.queryByText(/go back on its owner’s list/)).not.toBeOnTheScreen();
});

test("leaves a sold-out surprise out of the run's deliveries", async () => {
  const { getRouteName } = await renderRunWithSurprise({ soldOut: true });

  await pressButton("Done shopping");

  expect(getRouteName()).toBe("Settle");
  expect(screen.queryByText("Tulips")).not.toBeOnTheScreen();
});

test("names the limit for a text that is too long", async () => {
  await renderSurpriseForm("x".repeat(121));

  expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 120 characters or fewer.");
});

test("hides a received surprise until it is revealed", async () => {
  await renderReceivedSurprise();

  expect(screen.queryByText("Tulips")).not.toBeOnTheScreen();
});

test("the reveal button shows the surprise", async () => {
  const { user } = await renderReceivedSurprise();

  await user.press(getButton("Unwrap it"));

  expect(screen.getByText("Tulips")).toBeOnTheScreen();
});

test("the reveal button shows the substitute that the giver bought", async () => {
  await renderReceivedSurprise({ substituteText: "Daisies" });

  await pressButton("Unwrap it");

  expect(screen.getByText("Daisies")).toBeOnTheScreen();
});

test("Say thanks opens the direct chat with the giver", async () => {
  await renderReceivedSurprise();
  await pressButton("Unwrap it");

  await pressButton("Say thanks");

  expect(screen.getByRole("heading", { name: DAN.displayName })).toBeOnTheScreen();
});

test("names the limit instead of planning a 51st surprise", async () => {
  const surprise = {
    version: 1,
    surprise: true,
    status: "open",
    runnerId: ANA.id,
    requesterId: ROSA.id,
  };
  const requests = Array.from({ length: 50 }, (_, index) => ({
    ...surprise,
    id: `surprise-${index}`,
  }));

  await renderApp({
    snapshot: { ...CIRCLE_SNAPSHOT, requests },
    route: ["Surprise", { userId: ROSA.id, text: "Tulips" }],
  });

  expect(screen.getByText(/up to 50 surprises waiting/)).toBeOnTheScreen();
  expect(getButton("Plan the surprise")).toBeDisabled();
});
