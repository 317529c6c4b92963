import { renameCircle } from "../../../state/circles/mutations";
import { deferResponse, startStubRuntime } from "../../support/stubRuntime";
import { ANA, CIRCLE, CIRCLE_SNAPSHOT } from "../../support/users";

const OLD_SNAPSHOT_RESPONSE = { data: { me: ANA, ...CIRCLE_SNAPSHOT } };
const RENAMED_CIRCLE = { ...CIRCLE, name: "Book club", version: 2 };

test("opening the app fetches one snapshot", async () => {
  const runtime = await startStubRuntime();

  await jest.advanceTimersByTimeAsync(5000);

  expect(runtime.countRequests("/sync")).toBe(1);
});

test("an event with an older version is ignored", async () => {
  const runtime = await startStubRuntime();

  runtime.transport.socket.receiveEvent("circle:update", RENAMED_CIRCLE);
  runtime.transport.socket.receiveEvent("circle:update", CIRCLE);

  expect(runtime.getEntity("circles", CIRCLE.id)).toEqual(RENAMED_CIRCLE);
});

test("a late update does not restore a deleted entity", async () => {
  const runtime = await startStubRuntime();

  runtime.transport.socket.receiveEvent("circle:delete", { id: CIRCLE.id });
  runtime.transport.socket.receiveEvent("circle:update", RENAMED_CIRCLE);

  expect(runtime.getEntity("circles", CIRCLE.id)).toBeUndefined();
});

test("an update that a snapshot overtook does not restore a deleted entity", async () => {
  const runtime = await startStubRuntime();
  runtime.transport.socket.receiveEvent("circle:delete", { id: CIRCLE.id });
  runtime.responses["GET /sync"] = { data: { me: ANA } };
  await runtime.syncEngine.requestSync();

  runtime.transport.socket.receiveEvent("circle:update", RENAMED_CIRCLE);

  expect(runtime.getEntity("circles", CIRCLE.id)).toBeUndefined();
});

test("an event that arrives during a sync outlives the older snapshot", async () => {
  const runtime = await startStubRuntime();
  const { handleRequest, sendResponse } = deferResponse();
  runtime.responses["GET /sync"] = handleRequest;
  runtime.syncEngine.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  runtime.transport.socket.receiveEvent("circle:update", RENAMED_CIRCLE);
  await sendResponse(OLD_SNAPSHOT_RESPONSE);

  expect(runtime.getEntity("circles", CIRCLE.id)).toEqual(RENAMED_CIRCLE);
});

test("a sync waits for the mutation in flight", async () => {
  const runtime = await startStubRuntime();
  await runtime.dispatchAndSettle(renameCircle({ id: CIRCLE.id, name: "Book club" }));

  runtime.syncEngine.requestSync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(runtime.countRequests("/sync")).toBe(1);
});

test("an unchanged snapshot keeps the identity of the cache", async () => {
  const runtime = await startStubRuntime();
  const { confirmed } = runtime.getState();

  runtime.responses["GET /sync"] = JSON.parse(JSON.stringify(OLD_SNAPSHOT_RESPONSE));
  await runtime.syncEngine.requestSync();

  expect(runtime.getState().confirmed).toBe(confirmed);
});

test("returning to the foreground syncs", async () => {
  const runtime = await startStubRuntime();

  runtime.services.system.setState({ isForeground: false });
  runtime.services.system.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.countRequests("/sync")).toBe(2);
});
