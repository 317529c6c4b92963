import { selectListEntries } from "../../../state/shoppingList/selectors";
import { pressButton } from "../../support/interactions";
import { buildEntry } from "../../support/lists";
import { buildReceipt, buildReceiptSnapshot, REQUEST_ID } from "../../support/receipts";
import { renderApp } from "../../support/renderApp";
import { ANA, DAN } from "../../support/users";

function renderReceipt(listEntries) {
  const pricesByText = { "apples ": 300, Bread: 500 };
  const receipt = buildReceipt({ runner: DAN, requester: ANA, pricesByText });
  return renderApp({
    snapshot: { ...buildReceiptSnapshot(receipt), listEntries },
    route: ["Receipt", { requestId: REQUEST_ID }],
    isOnline: false,
  });
}

test.each([false, true])("adds a receipt without duplicating an entry (done: %s)", async (done) => {
  const { store } = await renderReceipt([buildEntry("Apples", { done })]);

  await pressButton("Add again");

  expect(selectListEntries(store.getState())).toMatchObject([
    { text: "Apples", done: false },
    { text: "Bread", done: false },
  ]);
});

test("adds a single item of a receipt", async () => {
  const { store } = await renderReceipt([]);

  await pressButton("Add again: Bread");

  expect(selectListEntries(store.getState())).toMatchObject([{ text: "Bread" }]);
});
