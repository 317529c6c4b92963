import { fireEvent, screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { buildReceipt, buildReceiptSnapshot } from "../../support/receipts";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, DAN } from "../../support/users";

const RECEIPTS_ROUTE = ["MainTabs", { screen: "Receipts" }];
const MUTUAL_DEBT_SNAPSHOT = buildReceiptSnapshot(
  buildReceipt({ index: 1, runner: DAN, requester: ANA, pricesByText: { Eggs: 2000 } }),
  buildReceipt({ index: 2, runner: ANA, requester: DAN, pricesByText: { Tea: 600 } }),
);

async function renderAndScrollToEnd(pageResponse) {
  const receipts = Array.from({ length: 20 }, (_, index) =>
    buildReceipt({ index, request: { status: "delivered" }, settlement: { state: "waived" } }),
  );
  const app = await renderApp({
    snapshot: buildReceiptSnapshot(...receipts),
    route: RECEIPTS_ROUTE,
    responses: { "GET /receipts": pageResponse },
  });
  fireEvent(screen.getByText("All receipts"), "endReached");
  await advanceTime();
  return app;
}

test("shows the empty state without receipts", async () => {
  await renderApp({ route: RECEIPTS_ROUTE });

  expect(screen.getByText("No receipts yet")).toBeOnTheScreen();
});

test("nets debts in both directions into one balance", async () => {
  await renderApp({ snapshot: MUTUAL_DEBT_SNAPSHOT, route: RECEIPTS_ROUTE });

  expect(screen.getByText("You owe Dan $14.00")).toBeOnTheScreen();
});

test("settles a netted balance with one mutation", async () => {
  const { user, getQueuedMutations } = await renderApp({
    snapshot: MUTUAL_DEBT_SNAPSHOT,
    route: ["Balance", { userId: DAN.id }],
  });

  await user.press(getButton("Mark paid"));

  expect(screen.getByText("All square")).toBeOnTheScreen();
  expect(getQueuedMutations()).toHaveLength(1);
});

test("follows the cursor past a page of receipts that are already cached", async () => {
  const nextBefore = "2026-01-01T00:00:00Z";
  const cachedPage = { ...buildReceiptSnapshot(buildReceipt({ index: 0 })), nextBefore };
  const olderPage = { ...buildReceiptSnapshot(buildReceipt({ index: 99 })), nextBefore };

  const { requests } = await renderAndScrollToEnd(({ params }) => ({
    data: params.before ? olderPage : cachedPage,
  }));

  const pageRequests = requests.filter(({ url }) => url === "/receipts");
  expect(pageRequests.map(({ params }) => params.before)).toEqual([undefined, nextBefore]);
});

test("offers Retry when an older page fails to load", async () => {
  await renderAndScrollToEnd({ status: 500, data: { code: "serverError" } });

  expect(getButton("Retry")).toBeOnTheScreen();
});
