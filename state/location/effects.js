import { monitoredRegionsChanged, selectLoadedBranchKey } from "./geofences";
import {
  refreshLocationPermission,
  selectCanUseGeofences,
  selectLocationPermission,
} from "./permission";
import { loadNearestBranches, refreshOrigin } from "./positions";
import { dismissPrompt } from "./prompts";
import { selectMonitoredRun, selectRankedRegions } from "./regions";
import { matchChange, matchChangeTo } from "../listenerPredicates";
import { selectOwnActiveRun } from "../runs/selectors";
import { selectUserId, sessionStarted } from "../session";
import { syncCompleted } from "../sync/actions";
import { selectIsForeground } from "../sync/connection";

/** Keeps the system's geofences equal to the selected regions. */
function startRegionRegistration({ store, services: { location }, startListening }) {
  let registeredKey = null;
  let lastRegistration = Promise.resolve();

  async function registerRegions(regions) {
    try {
      await (regions.length > 0 ? location.startGeofencing(regions) : location.stopGeofencing());
    } catch {
      // The permission was revoked after it was read.
      await store.dispatch(refreshLocationPermission());
    }
  }

  function updateRegistration() {
    const state = store.getState();
    if (selectUserId(state) && selectLocationPermission(state).status === null) {
      return;
    }
    const regions = selectRankedRegions(state).slice(0, location.maxRegionCount);
    const regionKeys = regions.map(({ id, lat, lon }) => [id, lat, lon].join()).sort();
    // Includes the run: registering again makes the system report that it starts inside a region.
    const key = [selectOwnActiveRun(state)?.id, ...regionKeys].join();
    if (key !== registeredKey) {
      registeredKey = key;
      store.dispatch(monitoredRegionsChanged(regions.map(({ id }) => id)));
      lastRegistration = lastRegistration.then(() => registerRegions(regions));
    }
  }

  startListening({ predicate: matchChange(selectRankedRegions), effect: updateRegistration });
  startListening({ predicate: matchChange(selectLocationPermission), effect: updateRegistration });
}

/** Loads the chain's nearest branches once per run, and tries again after each sync until it has. */
function startBranchLoading({ store, startListening }) {
  let loadingKey = null;

  function selectBranchKey(state) {
    const run = selectCanUseGeofences(state) && selectMonitoredRun(state);
    return run ? [run.id, run.chainName, run.status === "scheduled"].join() : null;
  }

  async function loadBranches() {
    const state = store.getState();
    const key = selectBranchKey(state);
    if (key === null || key === loadingKey || key === selectLoadedBranchKey(state)) {
      return;
    }
    loadingKey = key;
    const { chainName } = selectMonitoredRun(state);
    await store.dispatch(loadNearestBranches(chainName, key)).catch(() => {});
    loadingKey = null;
  }

  startListening({ predicate: matchChange(selectBranchKey), effect: loadBranches });
  startListening({ actionCreator: syncCompleted, effect: loadBranches });
}

/** Reads the position only when there are more regions than the platform can monitor. */
function startOriginUpdates({ store, services: { location }, startListening }) {
  const selectNeedsOrigin = (state) =>
    selectIsForeground(state) && selectRankedRegions(state).length > location.maxRegionCount;

  startListening({
    predicate: matchChangeTo(selectNeedsOrigin, true),
    // Without a position fix, the previous origin still ranks the regions.
    effect: () => store.dispatch(refreshOrigin()).catch(() => {}),
  });
}

export function startLocationEffects(context) {
  const { store, startListening } = context;
  const refreshPermission = () => store.dispatch(refreshLocationPermission());
  const selectHasDeparted = (state) => Boolean(selectOwnActiveRun(state)?.departedAt);

  startRegionRegistration(context);
  startBranchLoading(context);
  startOriginUpdates(context);
  startListening({ predicate: matchChange(selectIsForeground), effect: refreshPermission });
  startListening({ actionCreator: sessionStarted, effect: refreshPermission });
  startListening({
    predicate: matchChangeTo(selectHasDeparted, false),
    effect: () => store.dispatch(dismissPrompt("departure")),
  });
  refreshPermission();
}
