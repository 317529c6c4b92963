import { messageDraftChanged, selectMessageDraft } from "../../../state/chat/drafts";
import { renameCircle } from "../../../state/circles/mutations";
import { selectMediaFiles } from "../../../state/media/files";
import { pickMedia } from "../../../state/media/picking";
import { endSession, sessionExpired, startSession } from "../../../state/session";
import { deferResponse, startStubRuntime } from "../../support/stubRuntime";
import { ANA, CIRCLE } from "../../support/users";

const SAM = { ...ANA, id: "sam", displayName: "Sam", email: "sam@example.com" };
const THREAD_KEY = `circle:${CIRCLE.id}`;
const UPLOAD_ENDPOINT = "PUT /media/photo-1/photo";

async function startWithQueuedRename(responses) {
  const runtime = await startStubRuntime({ responses });
  await runtime.dispatchAndSettle(renameCircle({ id: CIRCLE.id, name: "Book club" }));
  return runtime;
}

async function expireSessionWithDraft() {
  const runtime = await startStubRuntime();
  await runtime.dispatchAndSettle(
    messageDraftChanged({ threadKey: THREAD_KEY, text: "On my way" }),
  );
  await runtime.dispatchAndSettle(sessionExpired());
  return runtime;
}

async function expireSessionDuringUpload() {
  const runtime = await startStubRuntime({ responses: { [UPLOAD_ENDPOINT]: { status: 401 } } });
  jest.spyOn(runtime.services.system, "createId").mockReturnValueOnce("photo-1");
  await runtime.dispatchAndSettle(pickMedia({ kind: "photo" }));
  runtime.responses[UPLOAD_ENDPOINT] = { status: 204 };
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

test("sign-out resolves a sync that is waiting for a response", async () => {
  const runtime = await startWithQueuedRename();
  const handleResolved = jest.fn();
  runtime.syncEngine.requestSync().then(handleResolved);

  await runtime.dispatchAndSettle(endSession());

  expect(handleResolved).toHaveBeenCalled();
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

test("an expired session keeps a draft for the same account", async () => {
  const runtime = await expireSessionWithDraft();

  await signIn(runtime, ANA);

  expect(selectMessageDraft(runtime.getState(), THREAD_KEY)).toBe("On my way");
});

test("an expired session does not pass a draft to another account", async () => {
  const runtime = await expireSessionWithDraft();

  await signIn(runtime, SAM);

  expect(selectMessageDraft(runtime.getState(), THREAD_KEY)).toBe("");
});

test("a pending photo is uploaded once the same account signs in again", async () => {
  const runtime = await expireSessionDuringUpload();

  await signIn(runtime, ANA);

  expect(selectMediaFiles(runtime.getState())).toMatchObject([{ status: "synced" }]);
});

test("a pending photo is deleted when another account signs in", async () => {
  const runtime = await expireSessionDuringUpload();

  await signIn(runtime, SAM);

  expect(runtime.services.media.getState().base64ByFileName).toEqual({});
});

test("a new session of the same account registers the push token again", async () => {
  const runtime = await startStubRuntime({ responses: { "PUT /me/device": { status: 204 } } });
  await runtime.dispatchAndSettle(sessionExpired());

  await signIn(runtime, ANA);

  expect(runtime.countRequests("/me/device")).toBe(2);
});
