import { renameCircle } from "../../../state/circles/mutations";
import { endSession, sessionExpired, startSession } from "../../../state/session";
import { ANA, CIRCLE } from "../../support/people";
import { deferResponse, startStubRuntime } from "../../support/stubRuntime";

const SAM = { ...ANA, id: "sam", displayName: "Sam", email: "sam@example.com" };

async function startWithQueuedRename(responses) {
  const runtime = await startStubRuntime({ responses });
  await runtime.dispatchAndSettle(renameCircle({ id: CIRCLE.id, name: "Book club" }));
  return runtime;
}

function signIn(runtime, user) {
  runtime.responses["GET /sync"] = { data: { me: user } };
  return runtime.dispatchAndSettle(startSession({ token: `token-${user.id}`, user }));
}

test("sign-out leaves nothing of the account in storage", async () => {
  const runtime = await startWithQueuedRename();

  await runtime.dispatchAndSettle(endSession());

  const storedText = JSON.stringify([...runtime.services.storage.values.values()]);
  expect(
    [ANA.id, CIRCLE.id, "Book club", '"token"'].filter((text) => storedText.includes(text)),
  ).toEqual([]);
});

test("a late response for the previous account does not reach the next one", async () => {
  const { handleRequest, sendResponse } = deferResponse();
  const runtime = await startWithQueuedRename({ [`PATCH /circles/${CIRCLE.id}`]: handleRequest });
  await runtime.dispatchAndSettle(endSession());
  await signIn(runtime, SAM);

  await sendResponse({ data: CIRCLE });

  expect(runtime.getEntity("circles", CIRCLE.id)).toBeUndefined();
});

test("a late 401 for the previous account does not sign the next one out", async () => {
  const { handleRequest, sendResponse } = deferResponse();
  const runtime = await startWithQueuedRename({ [`PATCH /circles/${CIRCLE.id}`]: handleRequest });
  await signIn(runtime, SAM);

  await sendResponse({ status: 401 });

  expect(runtime.getState().session.isSignedIn).toBe(true);
});

test("an expired session keeps the queue for the same account", async () => {
  const runtime = await startWithQueuedRename();
  await runtime.dispatchAndSettle(sessionExpired());

  await signIn(runtime, ANA);

  expect(runtime.getQueue()).toHaveLength(1);
});

test("an expired session does not pass the queue to another account", async () => {
  const runtime = await startWithQueuedRename();
  await runtime.dispatchAndSettle(sessionExpired());

  await signIn(runtime, SAM);

  expect(runtime.getQueue()).toEqual([]);
});
