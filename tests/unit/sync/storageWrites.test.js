import { updateItem } from "../../../state/runs/mutations";
import { buildReceipt, buildReceiptSnapshot } from "../../support/receipts";
import { startStubRuntime } from "../../support/stubRuntime";
import { ANA } from "../../support/users";

const LIST = buildReceipt({ request: { completedAt: null } });
const ITEM = { ...LIST.items[0], checked: false, version: 1 };
const SNAPSHOT = {
  ...buildReceiptSnapshot(LIST),
  me: ANA,
  runs: [{ ...LIST.runs[0], status: "shopping", doneAt: null }],
  items: [ITEM],
  settlements: [],
};

/** Resolves with the storage keys that are written as a result of `performAction(runtime)`. */
async function listWrittenKeys(performAction, responses) {
  const runtime = await startStubRuntime({
    responses: { "GET /sync": () => ({ data: structuredClone(SNAPSHOT) }), ...responses },
  });
  await runtime.flushStorage();
  const setItem = jest.spyOn(runtime.services.storage, "setItem");
  performAction(runtime);
  await jest.advanceTimersByTimeAsync(1000);
  return [...new Set(setItem.mock.calls.map(([key]) => key))].sort();
}

function checkItem({ store }) {
  store.dispatch(updateItem({ id: ITEM.id, checked: true }));
}

test("a pending item update writes no collection", async () => {
  expect(await listWrittenKeys(checkItem)).toEqual(["persist:clock", "persist:queue"]);
});

test("a confirmed item update writes no collection but the items", async () => {
  const responses = {
    [`PATCH /items/${ITEM.id}`]: { data: { ...ITEM, checked: true, version: 2 } },
  };

  expect(await listWrittenKeys(checkItem, responses)).toEqual([
    "persist:clock",
    "persist:confirmed.items",
    "persist:queue",
  ]);
});

test("an unchanged snapshot writes nothing", async () => {
  expect(await listWrittenKeys(({ syncEngine }) => syncEngine.requestSync())).toEqual([]);
});
