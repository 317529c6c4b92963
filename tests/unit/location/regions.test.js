import { requestSync } from "../../../state/apiRequests";
import { nudgesToggled } from "../../../state/location/nudges";
import { cancelRun } from "../../../state/runs/mutations";
import { endSession, startSession } from "../../../state/session";
import { startLocationRuntime } from "../../support/locationRuntime";
import {
  COFFEE_SHOP,
  buildDistantBranches,
  buildFavourite,
  buildOwnRun,
} from "../../support/locations";
import { ELM_STORE, LAKE_STORE } from "../../support/stores";
import { ANA, DAN } from "../../support/users";

const FAVOURITES = [buildFavourite(ANA, "Oat latte", COFFEE_SHOP)];

const getIds = (stores) => stores.map(({ id }) => id);

test("a run monitors its chain's branches instead of favourites", async () => {
  const snapshot = { runs: [buildOwnRun()], favourites: FAVOURITES };

  const runtime = await startLocationRuntime({ snapshot });

  expect(runtime.getRegionIds()).toEqual([ELM_STORE.id, LAKE_STORE.id]);
});

test("a friend's run monitors nothing", async () => {
  const snapshot = { runs: [buildOwnRun({ runnerId: DAN.id })] };

  const runtime = await startLocationRuntime({ snapshot });

  expect(runtime.getRegionIds()).toEqual([]);
});

test("the chosen branch is kept within the region limit, however far it is", async () => {
  const branches = buildDistantBranches(30);
  const chosenBranch = branches.at(-1);

  const runtime = await startLocationRuntime({
    snapshot: { runs: [buildOwnRun({ storeId: chosenBranch.id })], stores: [chosenBranch] },
    responses: { "GET /stores/branches": { data: { stores: branches } } },
  });

  expect(runtime.getRegionIds()).toEqual(getIds([chosenBranch, ...branches.slice(0, 19)]));
});

test("opening the app keeps the nearest favourites within the region limit", async () => {
  const stores = buildDistantBranches(30);
  const favourites = stores.map((store) => buildFavourite(DAN, "Gum", store)).reverse();
  const runtime = await startLocationRuntime({ snapshot: { favourites } });

  runtime.services.system.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.getRegionIds()).toEqual(getIds(stores.slice(0, 20)));
});

test("branches that failed to load are loaded after the next sync", async () => {
  const runtime = await startLocationRuntime({
    snapshot: { runs: [buildOwnRun()] },
    responses: { "GET /stores/branches": { status: 503 } },
  });
  runtime.responses["GET /stores/branches"] = { data: { stores: [LAKE_STORE] } };

  await runtime.dispatchAndSettle(requestSync());

  expect(runtime.getRegionIds()).toContain(LAKE_STORE.id);
});

test("branches are loaded again after signing out and in during a run", async () => {
  const runtime = await startLocationRuntime({ snapshot: { runs: [buildOwnRun()] } });

  await runtime.dispatchAndSettle(endSession());
  await runtime.dispatchAndSettle(startSession({ token: "token", user: ANA }));

  expect(runtime.getRegionIds()).toContain(LAKE_STORE.id);
});

test("monitoring stops when the run ends", async () => {
  const run = buildOwnRun();
  const runtime = await startLocationRuntime({ snapshot: { runs: [run] } });

  await runtime.dispatchAndSettle(cancelRun({ id: run.id }));

  expect(runtime.getRegionIds()).toEqual([]);
});

test.each([
  ["sign-out", endSession()],
  ["switching nudges off", nudgesToggled(false)],
])("monitoring of favourites stops on %s", async (_description, action) => {
  const runtime = await startLocationRuntime({ snapshot: { favourites: FAVOURITES } });

  await runtime.dispatchAndSettle(action);

  expect(runtime.getRegionIds()).toEqual([]);
});

test.each(["undetermined", "denied", "approximate", "foregroundOnly", "servicesOff"])(
  "nothing is monitored with permission status %s",
  async (permission) => {
    const snapshot = { runs: [buildOwnRun()] };

    const runtime = await startLocationRuntime({ snapshot, locationState: { permission } });

    expect(runtime.getRegionIds()).toEqual([]);
  },
);
