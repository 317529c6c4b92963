import { advanceTime, renderApp } from "./renderApp";
import { ELM_STORE, grantLocationPermission, STORE_SEARCH_RESPONSES } from "./stores";
import { ANA, CIRCLE, CIRCLE_SNAPSHOT } from "./users";

const CURRENT_TIME = new Date(2027, 0, 9, 9, 30);

export const SCHEDULED_RUN = {
  id: "00000000-0000-4000-8000-000000000020",
  version: 1,
  runnerId: ANA.id,
  chainName: ELM_STORE.chainName,
  storeId: ELM_STORE.id,
  circleIds: [CIRCLE.id],
  etaMinutes: 45,
  status: "scheduled",
  acceptsRequests: true,
  scheduledFor: new Date(2027, 0, 11, 14).toISOString(),
  arrivedAt: null,
};

export const LIVE_RUN = {
  ...SCHEDULED_RUN,
  status: "live",
  scheduledFor: null,
  startedAt: CURRENT_TIME.toISOString(),
};

/** Opens Go Live at CURRENT_TIME for a user with one circle and location permission. */
export async function renderGoLive({ params, snapshot, ...options } = {}) {
  jest.setSystemTime(CURRENT_TIME);
  const app = await renderApp({
    route: ["GoLive", params],
    snapshot: { ...CIRCLE_SNAPSHOT, ...snapshot },
    responses: STORE_SEARCH_RESPONSES,
    configureServices: grantLocationPermission,
    ...options,
  });
  await advanceTime();

  return {
    ...app,
    getPayloads: (type) =>
      app
        .getQueuedMutations()
        .filter((mutation) => mutation.type === type)
        .map((mutation) => mutation.payload),
  };
}
