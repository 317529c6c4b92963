import { createSlice } from "@reduxjs/toolkit";

import { normalizeForMatching } from "../../utils/text";

const MAX_CACHED_BRANCHES = 200;
const MAX_SAVED_POSITIONS = 50;

/** What the device knows about the regions that it monitors. None of it is sent to the server. */
const geofencesSlice = createSlice({
  name: "geofences",
  initialState: {
    // The rounded position by which regions are ranked when there are too many to monitor.
    origin: null,
    enteredRegionIds: [],
    // Both hold `{id, chainKey, lat, lon}`, newest first.
    cachedBranches: [],
    savedPositions: [],
    // Identifies the run for which branches were last loaded.
    loadedBranchKey: null,
  },
  reducers: {
    originChanged(state, { payload: origin }) {
      state.origin = origin;
    },
    regionStateReported(state, { payload: { regionId, isInside } }) {
      const otherIds = state.enteredRegionIds.filter((id) => id !== regionId);
      state.enteredRegionIds = isInside ? [...otherIds, regionId] : otherIds;
    },
    // A region that is no longer monitored will never report its Exit.
    monitoredRegionsChanged(state, { payload: regionIds }) {
      state.enteredRegionIds = state.enteredRegionIds.filter((id) => regionIds.includes(id));
    },
    branchesReceived(state, { payload: { chainName, stores, branchKey } }) {
      state.loadedBranchKey = branchKey;
      const chainKey = normalizeForMatching(chainName);
      state.cachedBranches = [
        ...stores.map(({ id, lat, lon }) => ({ id, chainKey, lat, lon })),
        ...state.cachedBranches.filter((branch) => branch.chainKey !== chainKey),
      ].slice(0, MAX_CACHED_BRANCHES);
    },
    storePositionSaved(state, { payload: { id, chainName, position } }) {
      const savedPosition = { id, chainKey: normalizeForMatching(chainName), ...position };
      state.savedPositions = [savedPosition, ...state.savedPositions].slice(0, MAX_SAVED_POSITIONS);
    },
    savedPositionDeleted(state, { payload: positionId }) {
      state.savedPositions = state.savedPositions.filter(({ id }) => id !== positionId);
    },
  },
});

export const {
  originChanged,
  regionStateReported,
  monitoredRegionsChanged,
  branchesReceived,
  storePositionSaved,
  savedPositionDeleted,
} = geofencesSlice.actions;

export const selectLoadedBranchKey = (state) => state.geofences.loadedBranchKey;

export const selectIsInsideRegion = (state, regionId) =>
  state.geofences.enteredRegionIds.includes(regionId);

export function selectSavedPosition(state, chainName) {
  const chainKey = normalizeForMatching(chainName);
  return state.geofences.savedPositions.find((position) => position.chainKey === chainKey);
}

export default geofencesSlice.reducer;
