import { branchesReceived, originChanged, storePositionSaved } from "./geofences";
import { refreshLocationPermission } from "./permission";
import { getNearestBranches } from "../../api/stores";
import { roundPosition } from "../../utils/coordinates";
import { isUserStore } from "../../utils/storeChoices";
import { sendApiRequest } from "../apiRequests";

const PRECISE_STATUSES = ["foregroundOnly", "granted"];

/** Stores the rounded position, and resolves with it. Rejects without a position fix. */
export function refreshOrigin() {
  return async (dispatch, _getState, { services }) => {
    const origin = roundPosition(await services.location.getPosition());
    dispatch(originChanged(origin));
    return origin;
  };
}

/** Caches the chain's nearest branches. Rejects without a position fix or a connection. */
export function loadNearestBranches(chainName, branchKey) {
  return async (dispatch) => {
    const position = await dispatch(refreshOrigin());
    const { stores } = await dispatch(sendApiRequest(getNearestBranches({ chainName, position })));
    // User-created stores are synced, and a cached copy would outlive a move or a deletion.
    const importedStores = stores.filter((store) => !isUserStore(store));
    dispatch(branchesReceived({ chainName, stores: importedStores, branchKey }));
  };
}

/** Saves the device's position as a branch of `chainName`, on this device only. */
export function saveStorePosition(chainName) {
  return async (dispatch, _getState, { services }) => {
    await services.location.requestForegroundPermission();
    const status = await dispatch(refreshLocationPermission());
    if (!PRECISE_STATUSES.includes(status)) {
      throw new Error(`saving a position needs precise location, got status "${status}"`);
    }
    const position = await services.location.getPosition();
    dispatch(storePositionSaved({ id: services.system.createId(), chainName, position }));
  };
}
