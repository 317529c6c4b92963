import { createSlice } from "@reduxjs/toolkit";

import { requestNotificationPermission } from "../notifications/permission";

const permissionSlice = createSlice({
  name: "locationPermission",
  // A LocationPermission of services/location.js. `status` is null until it has been read.
  initialState: { status: null, canAskAgain: false },
  reducers: {
    permissionRead(state, { payload: permission }) {
      Object.assign(state, permission);
    },
  },
});

// iOS shows the background prompt once per install, but expo-location forgets that at each launch.
const backgroundRequestSlice = createSlice({
  name: "backgroundLocationRequest",
  initialState: { hasBeenMade: false },
  reducers: {
    requestMade(state) {
      state.hasBeenMade = true;
    },
  },
});

export const backgroundRequestReducer = backgroundRequestSlice.reducer;

export const selectLocationPermission = (state) => state.locationPermission;
export const selectCanUseGeofences = (state) => state.locationPermission.status === "granted";

/** Selects whether the system would show a prompt. Otherwise only Settings can grant permission. */
export function selectCanRequestPermission(state) {
  const { status, canAskAgain } = selectLocationPermission(state);
  const isBackgroundDeclined =
    status === "foregroundOnly" && state.backgroundLocationRequest.hasBeenMade;
  return canAskAgain && !isBackgroundDeclined;
}

/** Resolves with the current status. */
export function refreshLocationPermission() {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.location.getPermission();
    dispatch(permissionSlice.actions.permissionRead(permission));
    return permission.status;
  };
}

/** Shows the system's prompts in the order that both platforms require. */
export function requestGeofencePermissions() {
  return async (dispatch, _getState, { services }) => {
    await services.location.requestForegroundPermission();
    if ((await dispatch(refreshLocationPermission())) === "foregroundOnly") {
      await services.location.requestBackgroundPermission();
      dispatch(backgroundRequestSlice.actions.requestMade());
    }
    if ((await dispatch(refreshLocationPermission())) === "granted") {
      await dispatch(requestNotificationPermission());
    }
  };
}

export default permissionSlice.reducer;
