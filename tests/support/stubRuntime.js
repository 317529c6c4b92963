/** A real runtime on a stub transport, for tests that control time and each response. */
import createStubTransport from "./stubTransport";
import { ANA, CIRCLE_SNAPSHOT } from "./users";
import createFakeServices from "../../dev/fakes";
import { createRuntime } from "../../state/runtime";
import { startSession } from "../../state/session";
import { selectEntity, selectQueuedMutations } from "../../state/sync/selectors";

const runtimes = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stopRuntime()));

export function createStubRuntime({ responses, storage } = {}) {
  const allResponses = { "GET /sync": { data: { me: ANA, ...CIRCLE_SNAPSHOT } }, ...responses };
  const transport = createStubTransport(allResponses);
  const runtime = createRuntime(createFakeServices({ transport, storage }));
  runtimes.push(runtime);
  const { dispatch, getState } = runtime.store;

  return {
    ...runtime,
    transport,
    responses: allResponses,
    getState,
    getEntity: (name, id) => selectEntity(getState(), name, id),
    getQueue: () => selectQueuedMutations(getState()),
    countRequests: (url) => transport.requests.filter((request) => request.url === url).length,
    async dispatchAndSettle(action) {
      await dispatch(action);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

/** Returns a runtime that is signed in as Ana and has synced. */
export async function startStubRuntime(options) {
  const runtime = createStubRuntime(options);
  await runtime.ready;
  await runtime.dispatchAndSettle(startSession({ token: "token", user: ANA }));
  return runtime;
}

/** Returns a response handler that stays unanswered until `sendResponse` is called. */
export function deferResponse() {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  return {
    handleRequest: () => response,
    async sendResponse(value) {
      resolveResponse(value);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
