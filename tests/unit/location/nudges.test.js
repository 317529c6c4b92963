import { TOWN_CENTER } from "../../../dev/fakes/location";
import createFakeStorage from "../../../dev/fakes/storage";
import { handleGeofenceEvent } from "../../../state/location/geofenceEvents";
import { createSurprise, finishRun } from "../../../state/runs/mutations";
import { HOUR_MS } from "../../../utils/dates";
import { startLocationRuntime } from "../../support/locationRuntime";
import { BAKERY, COFFEE_SHOP, buildFavourite, buildOwnRun } from "../../support/locations";
import { ELM_STORE } from "../../support/stores";
import { ANA, ROSA } from "../../support/users";

const OWN_FAVOURITES = [
  buildFavourite(ANA, "Oat latte", COFFEE_SHOP),
  buildFavourite(ANA, "Concha", BAKERY),
];
const FRIEND_FAVOURITES = [
  buildFavourite(ROSA, "Chai", COFFEE_SHOP),
  buildFavourite(ROSA, "Scone", BAKERY),
];

function listNudges(runtime) {
  return runtime.listPrompts("favouriteStore", "surprise");
}

function listNudgeTitles(runtime) {
  return listNudges(runtime).map(({ title }) => title);
}

async function visitTwoFavourites(hoursApart) {
  const runtime = await startLocationRuntime({ snapshot: { favourites: OWN_FAVOURITES } });
  await runtime.moveThrough(COFFEE_SHOP);
  jest.setSystemTime(Date.now() + hoursApart * HOUR_MS);
  await runtime.moveThrough(BAKERY);
  return runtime;
}

test("passing another favourite store 2 hours after a nudge sends no nudge", async () => {
  const runtime = await visitTwoFavourites(2);

  expect(listNudgeTitles(runtime)).toEqual(["You’re near Bluebird Coffee"]);
});

test("passing a favourite store 24 hours after a nudge sends another", async () => {
  const runtime = await visitTwoFavourites(24.1);

  expect(listNudges(runtime)).toHaveLength(2);
});

test("the 24-hour limit holds across a restart", async () => {
  const options = { snapshot: { favourites: OWN_FAVOURITES }, storage: createFakeStorage() };
  const firstRuntime = await startLocationRuntime(options);
  await firstRuntime.moveThrough(COFFEE_SHOP);
  await firstRuntime.flushStorage();
  firstRuntime.stopRuntime();
  const runtime = await startLocationRuntime(options);

  await runtime.moveThrough(BAKERY);

  expect(runtime.getRegionIds()).toContain(BAKERY.id);
  expect(listNudges(runtime)).toEqual([]);
});

test("a friend's favourite is suggested once per store in 24 hours", async () => {
  const runtime = await startLocationRuntime({ snapshot: { favourites: FRIEND_FAVOURITES } });

  await runtime.moveThrough(COFFEE_SHOP, BAKERY, COFFEE_SHOP);

  expect(listNudges(runtime).map(({ route }) => route)).toEqual([
    { name: "Surprise", params: { userId: ROSA.id, text: "Chai" } },
    { name: "Surprise", params: { userId: ROSA.id, text: "Scone" } },
  ]);
});

test("the two kinds of nudge have separate limits", async () => {
  const favourites = [OWN_FAVOURITES[0], FRIEND_FAVOURITES[1]];
  const runtime = await startLocationRuntime({ snapshot: { favourites } });

  await runtime.moveThrough(COFFEE_SHOP, BAKERY);

  expect(listNudgeTitles(runtime)).toEqual(["You’re near Bluebird Coffee", "Make Rosa’s day?"]);
});

test("a friend with an undelivered surprise is not suggested", async () => {
  const runtime = await startLocationRuntime({ snapshot: { favourites: FRIEND_FAVOURITES } });
  await runtime.dispatchAndSettle(createSurprise({ id: "1", recipientId: ROSA.id, text: "Chai" }));

  await runtime.moveThrough(BAKERY);

  expect(listNudges(runtime)).toEqual([]);
});

test("a late event of a favourite store sends no nudge during a run", async () => {
  const snapshot = { runs: [buildOwnRun()], favourites: OWN_FAVOURITES };
  const runtime = await startLocationRuntime({ snapshot });

  await runtime.dispatchAndSettle(handleGeofenceEvent({ regionId: BAKERY.id, isInside: true }));

  expect(listNudges(runtime)).toEqual([]);
});

test("finishing a run inside a favourite store sends no nudge", async () => {
  const run = buildOwnRun();
  const favourites = [buildFavourite(ANA, "Mango", ELM_STORE)];
  const runtime = await startLocationRuntime({ snapshot: { runs: [run], favourites } });
  await runtime.moveThrough(ELM_STORE);

  await runtime.dispatchAndSettle(finishRun({ id: run.id }));

  expect(listNudges(runtime)).toEqual([]);
});

test("a nudge sends no request", async () => {
  const runtime = await startLocationRuntime({ snapshot: { favourites: OWN_FAVOURITES } });
  const requestCount = runtime.transport.requests.length;

  await runtime.moveThrough(COFFEE_SHOP, TOWN_CENTER);
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.transport.requests).toHaveLength(requestCount);
});

test("a nudge is written in the user's language", async () => {
  const snapshot = { me: { ...ANA, language: "es" }, favourites: OWN_FAVOURITES };
  const runtime = await startLocationRuntime({ snapshot });

  await runtime.moveThrough(BAKERY);

  expect(listNudgeTitles(runtime)).toEqual(["Estás cerca de Sweet Pea Bakery"]);
});
