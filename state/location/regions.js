import { createSelector } from "@reduxjs/toolkit";

import { selectAreNudgesEnabled } from "./nudges";
import { selectCanUseGeofences } from "./permission";
import { sortByDistance } from "../../utils/coordinates";
import { isRunActive } from "../../utils/runs";
import { normalizeForMatching } from "../../utils/text";
import { selectAllFavourites } from "../favourites/selectors";
import { selectUnfinishedRuns } from "../runs/selectors";
import { selectUserId } from "../session";
import { selectCachedStores } from "../stores/selectors";

const REGION_RADIUS_METERS = 150;
const MAX_SCHEDULED_RUN_REGIONS = 5;

const selectOrigin = (state) => state.geofences.origin;

function sortNearestFirst(stores, origin) {
  return origin ? sortByDistance(stores, origin) : stores;
}

/** Converts stores to regions, in order and without duplicates. A region's id is its store's. */
function createRegions(stores) {
  const regions = stores.map(({ id, lat, lon }) => [
    id,
    { id, lat, lon, radiusMeters: REGION_RADIUS_METERS },
  ]);
  return [...new Map(regions).values()];
}

/**
 * Selects the user's active run or else their next scheduled one. The server starts a scheduled run
 * while the app is closed, so its regions have to be registered beforehand.
 */
export const selectMonitoredRun = (state) =>
  selectUnfinishedRuns(state).find((run) => run.runnerId === selectUserId(state));

/** Selects the monitored run's chosen branch, then every other known branch of its chain. */
export const selectRunRegions = createSelector(
  [
    selectMonitoredRun,
    selectCachedStores,
    (state) => state.geofences.savedPositions,
    (state) => state.geofences.cachedBranches,
    selectOrigin,
  ],
  (run, stores, savedPositions, cachedBranches, origin) => {
    if (!run) {
      return [];
    }
    const chainKey = normalizeForMatching(run.chainName);
    const branches = [
      ...stores.filter((store) => normalizeForMatching(store.chainName) === chainKey),
      ...[...savedPositions, ...cachedBranches].filter((branch) => branch.chainKey === chainKey),
    ];
    const chosenBranches = stores.filter((store) => store.id === run.storeId);
    return createRegions([...chosenBranches, ...sortNearestFirst(branches, origin)]);
  },
);

export const selectHasKnownBranch = (state) => selectRunRegions(state).length > 0;

const selectFavouriteStores = createSelector(
  [selectAllFavourites, selectAreNudgesEnabled, selectOrigin],
  (favourites, areNudgesEnabled, origin) => {
    const stores = areNudgesEnabled ? favourites.flatMap(({ store }) => store ?? []) : [];
    return sortNearestFirst(stores, origin);
  },
);

/** Selects the regions to monitor, most important first. The platform may allow fewer. */
export const selectRankedRegions = createSelector(
  [selectCanUseGeofences, selectMonitoredRun, selectRunRegions, selectFavouriteStores],
  (canUseGeofences, run, runRegions, favouriteStores) => {
    if (!canUseGeofences) {
      return [];
    }
    return run && isRunActive(run)
      ? runRegions
      : createRegions([...runRegions.slice(0, MAX_SCHEDULED_RUN_REGIONS), ...favouriteStores]);
  },
);
