import { requestSync } from "../../state/apiRequests";
import { updateSettlement } from "../../state/settlements/mutations";
import { selectReceiptEntity, selectReceiptItems } from "../../state/settlements/selectors";
import { buildReceipt, buildReceiptSnapshot, REQUEST_ID } from "../support/receipts";
import { startStubRuntime } from "../support/stubRuntime";
import { ANA } from "../support/users";

/** Returns a runtime whose only receipt has just left `GET /sync`. */
async function startWithDroppedReceipt(settlement) {
  const snapshot = { me: ANA, ...buildReceiptSnapshot(buildReceipt({ settlement })) };
  const runtime = await startStubRuntime({ responses: { "GET /sync": { data: snapshot } } });
  runtime.responses["GET /sync"] = { data: { me: ANA } };
  await runtime.dispatchAndSettle(requestSync());
  return runtime;
}

test("keeps a paid receipt that leaves the snapshot", async () => {
  const { getState } = await startWithDroppedReceipt({ state: "paid", paidCents: 2000 });

  expect(selectReceiptItems(getState(), REQUEST_ID)).toHaveLength(2);
});

test("discards an outdated copy that still shows money owed", async () => {
  const { getState } = await startWithDroppedReceipt({ state: "open" });

  expect(selectReceiptEntity(getState(), "settlements", REQUEST_ID)).toBeUndefined();
});

test("reopens an archived settlement before the server answers", async () => {
  const runtime = await startWithDroppedReceipt({ state: "paid", paidCents: 2000 });

  await runtime.dispatchAndSettle(updateSettlement({ requestId: REQUEST_ID, state: "open" }));

  expect(selectReceiptEntity(runtime.getState(), "settlements", REQUEST_ID).state).toBe("open");
});
