import { TOWN_CENTER } from "../../../dev/fakes/location";
import { saveStorePosition } from "../../../state/location/positions";
import { createRun, finishRun } from "../../../state/runs/mutations";
import { selectOwnActiveRun } from "../../../state/runs/selectors";
import { HOUR_MS } from "../../../utils/dates";
import { startLocationRuntime } from "../../support/locationRuntime";
import { BAKERY, buildFavourite, buildOwnRun } from "../../support/locations";
import { ELM_STORE } from "../../support/stores";
import { ANA, CIRCLE } from "../../support/users";

const getTimeAfter = (durationMs) => new Date(Date.now() + durationMs).toISOString();

function startWithRun(fields, options) {
  return startLocationRuntime({ snapshot: { runs: [buildOwnRun(fields)] }, ...options });
}

function goLive(runtime, chainName) {
  const run = { id: crypto.randomUUID(), chainName, circleIds: [CIRCLE.id], etaMinutes: 10 };
  return runtime.dispatchAndSettle(createRun(run));
}

test("the exits reported at registration send nothing", async () => {
  const runtime = await startWithRun({ status: "shopping" });

  expect(runtime.getRunChanges()).toEqual([]);
  expect(runtime.listPrompts("departure")).toEqual([]);
});

test("going live inside an already monitored store arrives at once", async () => {
  const favourites = [buildFavourite(ANA, "Mango", ELM_STORE)];
  const runtime = await startLocationRuntime({
    snapshot: { favourites },
    responses: { "GET /stores/branches": { data: { stores: [ELM_STORE] } } },
    locationState: { position: ELM_STORE },
  });

  await goLive(runtime, "Corner Market");

  expect(selectOwnActiveRun(runtime.getState()).status).toBe("arrived");
});

test.each([
  [140, [{ status: "arrived" }]],
  [160, []],
])("coming within %i m of the store sends %j", async (distanceMeters, expectedChanges) => {
  const runtime = await startWithRun();

  await runtime.moveThrough({ ...ELM_STORE, lat: ELM_STORE.lat + distanceMeters / 111_200 });

  expect(runtime.getRunChanges()).toEqual(expectedChanges);
});

test("leaving and returning are each sent once", async () => {
  const runtime = await startWithRun({ status: "shopping" });

  await runtime.moveThrough(ELM_STORE, TOWN_CENTER, ELM_STORE);

  expect(runtime.getRunChanges()).toEqual([{ departed: true }, { departed: false }]);
});

test("leaving without Done prompts the runner", async () => {
  const runtime = await startWithRun();

  await runtime.moveThrough(ELM_STORE, TOWN_CENTER);

  expect(runtime.listPrompts("departure")).toMatchObject([
    { title: "Done at Corner Market?", route: { name: "Run" } },
  ]);
});

test("finishing the run dismisses the departure prompt", async () => {
  const runtime = await startWithRun();
  await runtime.moveThrough(ELM_STORE, TOWN_CENTER);

  await runtime.dispatchAndSettle(finishRun({ id: selectOwnActiveRun(runtime.getState()).id }));

  expect(runtime.services.notifications.getState().presentedNotifications).toEqual([]);
});

test("a stale run does not arrive", async () => {
  const runtime = await startWithRun({ startedAt: getTimeAfter(-13 * HOUR_MS) });

  await runtime.moveThrough(ELM_STORE);

  expect(runtime.getRunChanges()).toEqual([]);
});

test.each([
  ["is due arrives without a sync", -HOUR_MS, [{ status: "arrived" }]],
  ["is not due does not arrive", HOUR_MS, []],
])("a scheduled run that %s", async (_description, offsetMs, expectedChanges) => {
  const scheduledFor = getTimeAfter(offsetMs);
  const runtime = await startWithRun({ status: "scheduled", startedAt: null, scheduledFor });

  await runtime.moveThrough(ELM_STORE);

  expect(runtime.getRunChanges()).toEqual(expectedChanges);
});

test("a saved position makes the next run to that store arrive", async () => {
  const runtime = await startLocationRuntime({ locationState: { position: BAKERY } });
  await runtime.dispatchAndSettle(saveStorePosition("La Esquina"));
  await runtime.moveThrough(TOWN_CENTER);
  await goLive(runtime, "la esquina");

  await runtime.moveThrough(BAKERY);

  expect(selectOwnActiveRun(runtime.getState()).status).toBe("arrived");
});
