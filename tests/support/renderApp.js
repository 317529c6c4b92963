import { act, render, userEvent } from "@testing-library/react-native";

import createStubTransport from "./stubTransport";
import { ANA } from "./users";
import App from "../../App";
import createFakeServices from "../../dev/fakes";
import fakeViews from "../../dev/fakes/views";
import navigationRef from "../../navigation/navigationRef";
import { getRuntime, registerBackgroundTasks } from "../../state/runtime";
import { startSession } from "../../state/session";
import { selectQueuedMutations } from "../../state/sync/selectors";

let runtime;

afterEach(() => runtime?.stopRuntime());

/** Runs the timers and promises that are due within `durationMs`, such as a sheet's animation. */
export function advanceTime(durationMs = 500) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app with fake services, signed in as `snapshot.me` (Ana by default).
 *
 * @param {object} [options]
 * @param {object} [options.snapshot] The body of `GET /sync`.
 * @param {[string, object?]} [options.route] The route name and parameters to navigate to.
 * @param {object} [options.responses] See createStubTransport.
 * @param {object} [options.storage] The storage of an earlier launch, whose session is resumed.
 * @param {(services: object) => void} [options.configureServices] Runs before the app starts.
 */
export async function renderApp({
  snapshot,
  route,
  responses,
  storage,
  isSignedIn = true,
  isOnline = true,
  configureServices,
} = {}) {
  runtime?.stopRuntime();
  const syncBody = { me: ANA, ...snapshot };
  const transport = createStubTransport({ "GET /sync": { data: syncBody }, ...responses });
  const services = { ...createFakeServices({ transport, storage }), ...fakeViews };
  configureServices?.(services);
  registerBackgroundTasks(services);
  runtime = getRuntime(services);
  const { store } = runtime;
  await runtime.ready;
  if (isSignedIn && !storage) {
    await store.dispatch(startSession({ token: "token", user: syncBody.me }));
    await jest.advanceTimersByTimeAsync(0);
  }
  if (!isOnline) {
    services.system.setState({ network: "offline" });
  }

  render(<App services={services} />);
  await advanceTime(0);
  if (route) {
    await act(async () => navigationRef.navigate(...route));
  }

  return {
    services,
    store,
    requests: transport.requests,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    receiveEvent: (event, data) => act(async () => transport.socket.receiveEvent(event, data)),
    getQueuedMutations: () =>
      selectQueuedMutations(store.getState()).map(({ type, payload }) => ({ type, payload })),
    getOpenedUrls: () => services.linking.getState().openedUrls,
    getRouteName: () => navigationRef.getCurrentRoute().name,
  };
}
