import { ELM_STORE, LAKE_STORE } from "./stores";
import { createStubRuntime } from "./stubRuntime";
import { ANA, CIRCLE_SNAPSHOT } from "./users";
import { handleGeofenceEvent } from "../../state/location/geofenceEvents";
import { selectIsSignedIn, startSession } from "../../state/session";

/** Starts Ana's app in the background, at the town center. Mutations stay queued. */
export async function startLocationRuntime({ snapshot, responses, storage, locationState } = {}) {
  const runtime = createStubRuntime({
    storage,
    responses: {
      "GET /sync": { data: { me: ANA, ...CIRCLE_SNAPSHOT, stores: [ELM_STORE], ...snapshot } },
      "GET /stores/branches": { data: { stores: [ELM_STORE, LAKE_STORE] } },
      ...responses,
    },
  });
  const { location, notifications, system } = runtime.services;
  const presentNotification = jest.spyOn(notifications, "presentNotification");
  system.setState({ isForeground: false });
  location.setState({ permission: "granted", ...locationState });
  location.defineGeofenceTask((event) => runtime.store.dispatch(handleGeofenceEvent(event)));
  await runtime.ready;
  if (!selectIsSignedIn(runtime.getState())) {
    await runtime.store.dispatch(startSession({ token: "token", user: ANA }));
  }
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...runtime,
    async moveThrough(...positions) {
      for (const position of positions) {
        await location.moveDevice(position);
      }
    },
    getRegionIds: () => location.getState().regions.map(({ id }) => id),
    getRunChanges: () => runtime.getQueue().map(({ payload: { id: _id, ...changes } }) => changes),
    listPrompts: (...kinds) =>
      presentNotification.mock.calls.flat().filter(({ id }) => kinds.includes(id)),
  };
}
