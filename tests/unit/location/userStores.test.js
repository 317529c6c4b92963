import { setFavourite } from "../../../state/favourites/mutations";
import { removeStore, updateStore } from "../../../state/stores/mutations";
import { runChoicesSubmitted } from "../../../state/stores/recentChoices";
import { selectRecentStoreChoices } from "../../../state/stores/selectors";
import { buildBranchChoice } from "../../../utils/storeChoices";
import { startLocationRuntime } from "../../support/locationRuntime";
import { buildFavourite, OWN_STORE } from "../../support/locations";
import { ROSA } from "../../support/users";

const STORE_CHOICE = buildBranchChoice(OWN_STORE);
const FRIEND_FAVOURITE = { ...buildFavourite(ROSA, "Peaches", OWN_STORE), store: null };

async function startWithOwnStore() {
  const runtime = await startLocationRuntime({ snapshot: { stores: [OWN_STORE] } });
  await runtime.dispatchAndSettle(setFavourite({ slot: "food", item: "Figs", ...STORE_CHOICE }));
  await runtime.dispatchAndSettle(
    runChoicesSubmitted({ storeChoice: STORE_CHOICE, circleIds: [] }),
  );
  return runtime;
}

test("a favourite at a visible user-created store is monitored", async () => {
  const snapshot = { favourites: [FRIEND_FAVOURITE], stores: [OWN_STORE] };

  const runtime = await startLocationRuntime({ snapshot });

  expect(runtime.getRegionIds()).toEqual([OWN_STORE.id]);
});

test("a favourite at a hidden user-created store is not monitored", async () => {
  const runtime = await startLocationRuntime({ snapshot: { favourites: [FRIEND_FAVOURITE] } });

  expect(runtime.getRegionIds()).toEqual([]);
});

test("a moved store is monitored at its new position", async () => {
  const runtime = await startWithOwnStore();

  await runtime.dispatchAndSettle(updateStore({ id: OWN_STORE.id, lat: 40, lon: -90 }));

  expect(runtime.services.location.getState().regions).toMatchObject([{ lat: 40, lon: -90 }]);
});

test("a removed store is no longer monitored", async () => {
  const runtime = await startWithOwnStore();

  await runtime.dispatchAndSettle(removeStore({ id: OWN_STORE.id }));

  expect(runtime.getRegionIds()).toEqual([]);
});

test("a renamed store is a recent choice under its new name", async () => {
  const runtime = await startWithOwnStore();

  await runtime.dispatchAndSettle(updateStore({ id: OWN_STORE.id, chainName: "Farm Shop" }));

  expect(selectRecentStoreChoices(runtime.getState())).toMatchObject([{ chainName: "Farm Shop" }]);
});

test("a removed store is no longer a recent choice", async () => {
  const runtime = await startWithOwnStore();

  await runtime.dispatchAndSettle(removeStore({ id: OWN_STORE.id }));

  expect(selectRecentStoreChoices(runtime.getState())).toEqual([]);
});
