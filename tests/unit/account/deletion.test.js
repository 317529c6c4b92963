import { eraseAccount } from "../../../state/account/deletion";
import { requestSync } from "../../../state/apiRequests";
import { selectHasSessionExpired, selectUserId } from "../../../state/session";
import { startStubRuntime } from "../../support/stubRuntime";

const UNAUTHORIZED_RESPONSE = { status: 401 };

async function failDeletion(runtime, response) {
  runtime.responses["DELETE /me"] = response;
  await expect(runtime.store.dispatch(eraseAccount())).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);
}

function dropResponse() {
  return Promise.reject(new Error("timeout"));
}

test("a 401 that precedes the deletion's response does not expire the session", async () => {
  const runtime = await startStubRuntime();
  runtime.store.dispatch(eraseAccount());
  runtime.responses["GET /sync"] = UNAUTHORIZED_RESPONSE;

  await runtime.dispatchAndSettle(requestSync());

  expect(selectHasSessionExpired(runtime.getState())).toBe(false);
});

test("a deleted account leaves the device even if the response is lost", async () => {
  const runtime = await startStubRuntime();
  runtime.responses["GET /sync"] = UNAUTHORIZED_RESPONSE;

  await failDeletion(runtime, dropResponse);

  expect(selectUserId(runtime.getState())).toBeNull();
});

test("a deletion request with a revoked token expires the session", async () => {
  const runtime = await startStubRuntime();
  runtime.responses["GET /sync"] = UNAUTHORIZED_RESPONSE;

  await failDeletion(runtime, UNAUTHORIZED_RESPONSE);

  expect(selectHasSessionExpired(runtime.getState())).toBe(true);
});

test("a 401 expires the session once a sync has shown that the deletion failed", async () => {
  const runtime = await startStubRuntime();
  await failDeletion(runtime, dropResponse);
  runtime.responses["GET /sync"] = UNAUTHORIZED_RESPONSE;

  await runtime.dispatchAndSettle(requestSync());

  expect(selectHasSessionExpired(runtime.getState())).toBe(true);
});
