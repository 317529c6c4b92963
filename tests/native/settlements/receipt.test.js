import { screen } from "@testing-library/react-native";

import { getButton, pressButton } from "../../support/interactions";
import { buildReceipt, buildReceiptSnapshot, REQUEST_ID } from "../../support/receipts";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, DAN, ROSA } from "../../support/users";

const buildDebt = (options) => buildReceipt({ runner: DAN, requester: ANA, ...options });

async function renderReceipt(receiptOptions) {
  const app = await renderApp({
    snapshot: buildReceiptSnapshot(buildDebt(receiptOptions)),
    route: ["Receipt", { requestId: REQUEST_ID }],
  });

  return { ...app, getOpenedUrls: () => app.services.linking.getState().openedUrls };
}

test("opens Venmo with the tip included", async () => {
  const { user, getOpenedUrls } = await renderReceipt();
  await user.press(screen.getByRole("radio", { name: "$3" }));

  await pressButton("Pay with Venmo");

  expect(getOpenedUrls()).toEqual([expect.stringMatching(/^venmo:.*amount=23\.00/)]);
});

test("opens Venmo's website when its app is missing", async () => {
  const { services, getOpenedUrls } = await renderReceipt();
  services.linking.setState({ unsupportedSchemes: ["venmo"] });

  await pressButton("Pay with Venmo");

  expect(getOpenedUrls()).toEqual([expect.stringContaining("https://venmo.com/dan-kim")]);
});

test("copies the handle when opening Zelle", async () => {
  const { services } = await renderReceipt();

  await pressButton("Pay with Zelle");

  expect(services.system.getState().clipboardText).toBe(DAN.zelleHandle);
});

test("changes nothing unless the user confirms the payment", async () => {
  const { getQueuedMutations } = await renderReceipt();

  await pressButton("Pay with Venmo");
  await pressButton("Not yet");

  expect(getQueuedMutations()).toEqual([]);
});

test("shows a refund when the settlement changed during the payment", async () => {
  const { receiveEvent } = await renderReceipt();
  await pressButton("Pay with Venmo");
  const { settlements } = buildDebt({ settlement: { version: 2, enteredGiftCents: 500 } });
  await receiveEvent("settlement:batch", { entities: settlements });

  await pressButton("Yes, I paid");

  expect(screen.getByText("Dan owes you")).toBeOnTheScreen();
  expect(screen.getByText("$5.00")).toBeOnTheScreen();
});

test("a requester who is owed a refund can mark it paid", async () => {
  await renderReceipt({ settlement: { state: "paid", method: "venmo", paidCents: 2500 } });

  await pressButton("Mark paid");

  expect(screen.queryByText("Dan owes you")).not.toBeOnTheScreen();
});

test("offers no method for which the payee has no handle", async () => {
  await renderReceipt({ runner: ROSA });

  expect(getButton("Mark paid")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Pay with/ })).not.toBeOnTheScreen();
});

test("shares the receipt as text that names both parties", async () => {
  const { services } = await renderReceipt({ pricesByText: { Eggs: 449 } });

  await pressButton("Share receipt");

  expect(services.system.getState().sharedTexts).toEqual([
    expect.stringContaining("• Eggs: $4.49\n\nItems: $4.49\nAna owes Dan: $4.49"),
  ]);
});

test("names the month in a shared receipt", async () => {
  const { services } = await renderReceipt();

  await pressButton("Share receipt");

  expect(services.system.getState().sharedTexts[0]).toMatch(/^Corner Market · Jan \d, 2027/);
});

test("fetches a receipt that is not cached", async () => {
  await renderApp({
    route: ["Receipt", { requestId: REQUEST_ID }],
    responses: { [`GET /receipts/${REQUEST_ID}`]: { data: { ...buildDebt(), users: [DAN] } } },
  });
  await advanceTime();

  expect(screen.getByText("From Dan")).toBeOnTheScreen();
});

test("says so when a receipt does not exist", async () => {
  await renderApp({
    route: ["Receipt", { requestId: REQUEST_ID }],
    responses: { [`GET /receipts/${REQUEST_ID}`]: { status: 404, data: { code: "notFound" } } },
  });
  await advanceTime();

  expect(screen.getByText("This receipt isn’t available")).toBeOnTheScreen();
});
