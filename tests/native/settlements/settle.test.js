import { act, screen } from "@testing-library/react-native";

import { enableOnMe, setRunTax } from "../../../state/settlements/mutations";
import { pressButton } from "../../support/interactions";
import { buildReceipt, buildReceiptSnapshot, RUN_ID } from "../../support/receipts";
import { renderApp } from "../../support/renderApp";
import { ANA, DAN, ROSA } from "../../support/users";

const UNPRICED_LIST = { index: 2, runId: RUN_ID, pricesByText: { Wine: null } };

async function renderSettle(receiptOptions, ...otherReceipts) {
  const app = await renderApp({
    snapshot: buildReceiptSnapshot(buildReceipt(receiptOptions), ...otherReceipts),
    route: ["Settle", { runId: RUN_ID }],
    isOnline: false,
  });

  return { ...app, getOpenedUrls: () => app.services.linking.getState().openedUrls };
}

test("shows a net of $18.00 for $20.00 of items, a $3.00 tip and a $5.00 gift", async () => {
  await renderSettle({ settlement: { enteredTipCents: 300, enteredGiftCents: 500 } });

  expect(screen.getByText("$18.00")).toBeOnTheScreen();
});

test("subtracts a gift visibly", async () => {
  const { user } = await renderSettle();

  await pressButton("A gift for Rosa");
  await user.type(screen.getByLabelText("Your gift"), "5");
  await pressButton("Save");

  expect(screen.getByText("−$5.00")).toBeOnTheScreen();
});

describe.each([
  [
    "the runner's own item",
    { ...buildReceipt({ ...UNPRICED_LIST, requester: ANA }), settlements: [] },
  ],
  [
    "a waived item",
    buildReceipt({ ...UNPRICED_LIST, requester: DAN, settlement: { state: "waived" } }),
  ],
])("with tax and no price for %s", (_description, unpricedReceipt) => {
  async function renderSettleWithTax() {
    const app = await renderSettle({}, unpricedReceipt);
    await act(async () => app.store.dispatch(setRunTax({ runId: RUN_ID, taxCents: 300 })));
    return app;
  }

  test("says that the tax is not shared yet", async () => {
    await renderSettleWithTax();

    expect(screen.getByText("Not shared yet: prices missing")).toBeOnTheScreen();
  });

  test("shares the tax once the price is added", async () => {
    const { user } = await renderSettleWithTax();

    await pressButton("Add prices");
    await user.type(screen.getByLabelText("Price of Wine"), "10");
    await pressButton("Done");

    expect(screen.getByText("$22.00")).toBeOnTheScreen();
  });
});

test("shows nothing owed after waiving", async () => {
  await renderSettle();

  await pressButton("Taking care of this one");

  expect(screen.getByText("Nothing owed")).toBeOnTheScreen();
});

test("says who marked a settlement paid", async () => {
  await renderSettle();

  await pressButton("Mark paid");

  expect(screen.getByText(/You marked it paid/)).toBeOnTheScreen();
});

test("Reopen names the payment before erasing it", async () => {
  await renderSettle({ pricesByText: { Eggs: 449 } });
  await pressButton("Mark paid");

  await pressButton("Reopen");

  expect(screen.getByText(/The \$4.49 payment will no longer count/)).toBeOnTheScreen();
});

test("Reopen makes a paid settlement owed again", async () => {
  await renderSettle();
  await pressButton("Mark paid");

  await pressButton("Reopen");
  await pressButton("Mark unpaid");

  expect(screen.getByText("Rosa owes you")).toBeOnTheScreen();
});

test("offers no payment while a price is missing", async () => {
  await renderSettle({ pricesByText: { Eggs: null } });

  expect(screen.getByText("1 price is missing")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Mark paid" })).not.toBeOnTheScreen();
});

test("marks a request delivered", async () => {
  await renderSettle();

  await pressButton("Mark delivered");

  expect(screen.getByText("Delivered")).toBeOnTheScreen();
});

test("marks every request delivered after one confirmation", async () => {
  const otherReceipts = [2, 3].map((index) => buildReceipt({ index, runId: RUN_ID }));
  await renderSettle({}, ...otherReceipts);

  await pressButton("Mark all delivered");
  await pressButton("Yes, all delivered");

  expect(screen.getAllByText("Delivered")).toHaveLength(3);
});

test("delivery waives the settlement of an On me receiver", async () => {
  const { store } = await renderSettle();
  await act(async () => store.dispatch(enableOnMe({ receiverId: ROSA.id })));

  await pressButton("Mark delivered");

  expect(screen.getByText("Nothing owed")).toBeOnTheScreen();
});

test("opens the drop-off address in the maps app", async () => {
  const { getOpenedUrls } = await renderSettle();

  await pressButton("Open Rosa’s address in Maps");

  expect(getOpenedUrls()).toEqual([expect.stringContaining("18%20Maple%20St")]);
});

test("requests the net amount through Venmo", async () => {
  const { getOpenedUrls } = await renderSettle({ requester: DAN });

  await pressButton("Request from Dan with Venmo");

  expect(getOpenedUrls()).toEqual([
    expect.stringContaining("txn=charge&recipients=dan-kim&amount=20.00"),
  ]);
});
