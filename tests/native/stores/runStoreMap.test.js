import { fireEvent, screen } from "@testing-library/react-native";

import { LIVE_RUN, renderGoLive } from "../../support/goLive";
import { ELM_STORE, grantLocationPermission } from "../../support/stores";
import { DAN } from "../../support/users";

const MAP_LABEL = "Map of Corner Market";
const FRIEND_RUN = { ...LIVE_RUN, runnerId: DAN.id };

function renderRun(options) {
  return renderGoLive({
    route: ["Run", { runId: FRIEND_RUN.id }],
    snapshot: { runs: [FRIEND_RUN], stores: [ELM_STORE] },
    ...options,
  });
}

test("shows the run's store on a map", async () => {
  await renderRun();

  expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
});

test("shows only the store and its distance when tiles fail", async () => {
  await renderRun();

  fireEvent(screen.getByLabelText(MAP_LABEL), "loadError");

  expect(screen.queryByLabelText(MAP_LABEL)).not.toBeOnTheScreen();
  expect(screen.getByText("12 Elm St · 0.8 mi")).toBeOnTheScreen();
});

test("shows the store and its distance in a build without a Mapbox token", async () => {
  await renderRun({
    configureServices(services) {
      grantLocationPermission(services);
      services.StoreMap = null;
    },
  });

  expect(screen.getByText("12 Elm St · 0.8 mi")).toBeOnTheScreen();
});
