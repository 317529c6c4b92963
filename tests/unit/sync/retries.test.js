import { renameCircle } from "../../../state/circles/mutations";
import { selectIsSignedIn } from "../../../state/session";
import { failedMutationsRetried } from "../../../state/sync/queue";
import { selectFailedMutationCount } from "../../../state/sync/selectors";
import { startStubRuntime } from "../../support/stubRuntime";
import { CIRCLE } from "../../support/users";

const RENAME_ROUTE = `PATCH /circles/${CIRCLE.id}`;
const RENAMED_RESPONSE = { data: { ...CIRCLE, name: "Book club", version: 2 } };
const RETRY_PERIOD_MS = 120_000;

async function startAfterRename(response) {
  const runtime = await startStubRuntime({
    responses: {
      [RENAME_ROUTE]: response,
      "PATCH /circles/other": { data: { ...CIRCLE, id: "other" } },
    },
  });
  await runtime.dispatchAndSettle(renameCircle({ id: CIRCLE.id, name: "Book club" }));
  await jest.advanceTimersByTimeAsync(RETRY_PERIOD_MS);
  return runtime;
}

test.each([401, 429, 500, 502, 503])("status %i leaves the mutation queued", async (status) => {
  const runtime = await startAfterRename({ status });

  expect(runtime.getQueue()).toHaveLength(1);
});

test.each([403, 404, 409, 422])("status %i rolls the mutation back", async (status) => {
  const runtime = await startAfterRename({ status });

  expect(runtime.getEntity("circles", CIRCLE.id)).toEqual(CIRCLE);
});

test.each([200, 403])("a captive portal's %i page leaves the mutation queued", async (status) => {
  const runtime = await startAfterRename({ status, headers: { "content-type": "text/html" } });

  expect(runtime.getQueue()).toHaveLength(1);
});

test("a proxy's plain-text 404 leaves the mutation queued", async () => {
  const runtime = await startAfterRename({
    status: 404,
    headers: { "content-type": "text/plain" },
  });

  expect(runtime.getQueue()).toHaveLength(1);
});

test("a captive portal's 401 page does not sign the user out", async () => {
  const runtime = await startAfterRename({ status: 401, headers: { "content-type": "text/html" } });

  expect(selectIsSignedIn(runtime.getState())).toBe(true);
});

test("a mutation is sent without user action when a long outage ends", async () => {
  const runtime = await startAfterRename({ status: 503 });

  runtime.responses[RENAME_ROUTE] = RENAMED_RESPONSE;
  await jest.advanceTimersByTimeAsync(RETRY_PERIOD_MS);

  expect(runtime.getQueue()).toEqual([]);
});

test("sending stops after five responses with status 500", async () => {
  const runtime = await startAfterRename({ status: 500 });

  expect(runtime.countRequests(`/circles/${CIRCLE.id}`)).toBe(5);
});

test("a later mutation of the same entity waits behind a failed one", async () => {
  const runtime = await startAfterRename({ status: 500 });

  await runtime.dispatchAndSettle(renameCircle({ id: CIRCLE.id, name: "Choir" }));

  expect(selectFailedMutationCount(runtime.getState())).toBe(2);
});

test.each([409, 429, 500])("status %i does not block an unrelated mutation", async (status) => {
  const runtime = await startAfterRename({ status });

  await runtime.dispatchAndSettle(renameCircle({ id: "other", name: "Choir" }));
  await jest.advanceTimersByTimeAsync(RETRY_PERIOD_MS);

  expect(runtime.countRequests("/circles/other")).toBe(1);
});

test("a replay whose sync keeps failing does not block an unrelated mutation", async () => {
  const runtime = await startAfterRename({ status: 503 });
  runtime.responses[RENAME_ROUTE] = { status: 204, headers: { "idempotent-replayed": "true" } };
  runtime.responses["GET /sync"] = { status: 500 };

  await runtime.dispatchAndSettle(renameCircle({ id: "other", name: "Choir" }));
  await jest.advanceTimersByTimeAsync(RETRY_PERIOD_MS);

  expect(runtime.countRequests("/circles/other")).toBe(1);
});

test("Retry sends the failed mutations", async () => {
  const runtime = await startAfterRename({ status: 500 });

  runtime.responses[RENAME_ROUTE] = RENAMED_RESPONSE;
  await runtime.dispatchAndSettle(failedMutationsRetried());

  expect(runtime.getQueue()).toEqual([]);
});
