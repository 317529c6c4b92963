import createFakeServices from "../../../dev/fakes";
import createFakeStorage from "../../../dev/fakes/storage";
import { renameCircle } from "../../../state/circles/mutations";
import { dispatchInBackground, getRuntime } from "../../../state/runtime";
import { createStubRuntime, startStubRuntime } from "../../support/stubRuntime";
import createStubTransport from "../../support/stubTransport";
import { CIRCLE } from "../../support/users";

const SLOW_READ_MS = 60_000;

/** Returns the storage of an app that was killed with one mutation queued. */
async function createStorageWithQueue() {
  const runtime = await startStubRuntime();
  await runtime.dispatchAndSettle(renameCircle({ id: CIRCLE.id, name: "Book club" }));
  await runtime.flushStorage();
  return createFakeStorage(runtime.services.storage.values);
}

function delayReads(storage) {
  const getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(storage.getItem(key)), SLOW_READ_MS));
  return { ...storage, getItem };
}

async function restartRuntime(storage) {
  const runtime = createStubRuntime({
    storage,
    responses: { [`PATCH /circles/${CIRCLE.id}`]: { status: 500 } },
  });
  await jest.advanceTimersByTimeAsync(3 * SLOW_READ_MS);
  return runtime;
}

test("a slow storage read keeps the queue", async () => {
  const storage = delayReads(await createStorageWithQueue());

  const runtime = await restartRuntime(storage);

  expect(runtime.getQueue()).toHaveLength(1);
});

test("storage that is unavailable at launch keeps the queue", async () => {
  const storage = await createStorageWithQueue();
  const getItem = jest.spyOn(storage, "getItem").mockRejectedValue(new Error("device is locked"));
  setTimeout(() => getItem.mockRestore(), SLOW_READ_MS);

  const runtime = await restartRuntime(storage);

  expect(runtime.getQueue()).toHaveLength(1);
});

describe("with timers suspended in the background", () => {
  const rename = renameCircle({ id: CIRCLE.id, name: "Book club" });

  test("a mutation queued just before is stored", async () => {
    const { services, store } = await startStubRuntime();

    store.dispatch(rename);
    services.system.setState({ isForeground: false });

    expect(services.storage.values.get("persist:queue")).toContain("Book club");
  });

  test("a mutation queued afterwards is stored", async () => {
    const { services, store } = await startStubRuntime();

    services.system.setState({ isForeground: false });
    store.dispatch(rename);

    expect(services.storage.values.get("persist:queue")).toContain("Book club");
  });
});

test("a background task that starts before rehydration appends to the stored queue", async () => {
  const storage = await createStorageWithQueue();
  const services = createFakeServices({
    transport: createStubTransport({}),
    storage: delayReads(storage),
  });
  services.system.setState({ network: "offline", isForeground: false });

  dispatchInBackground(services, renameCircle({ id: CIRCLE.id, name: "Choir" }));
  await jest.advanceTimersByTimeAsync(3 * SLOW_READ_MS);
  getRuntime(services).stopRuntime();

  const runtime = await restartRuntime(storage);
  expect(runtime.getQueue().map(({ payload }) => payload.name)).toEqual(["Book club", "Choir"]);
});

describe("with an unreadable cache", () => {
  let runtime;

  beforeEach(async () => {
    // redux-persist reports the parse error with console.log.
    jest.spyOn(console, "log").mockImplementation();
    const storage = await createStorageWithQueue();
    storage.values.set("persist:confirmed.memberships", "{truncated");
    runtime = await restartRuntime(storage);
  });

  test("the cache is fetched again", () => {
    expect(Object.keys(runtime.getState().confirmed.memberships.byId)).toHaveLength(3);
  });

  test("the queue is kept", () => {
    expect(runtime.getQueue()).toHaveLength(1);
  });
});
