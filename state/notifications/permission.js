import { createSlice } from "@reduxjs/toolkit";

const permissionSlice = createSlice({
  name: "notificationPermission",
  // `status` is "granted", "undetermined" or "denied", and null until the system has been asked.
  initialState: { status: null, hasBeenOffered: false },
  reducers: {
    permissionRead(state, { payload: status }) {
      state.status = status;
    },
    permissionOffered(state) {
      state.hasBeenOffered = true;
    },
  },
});

const { permissionRead } = permissionSlice.actions;
export const { permissionOffered } = permissionSlice.actions;

export const selectNotificationPermission = (state) => state.notificationPermission;

export function refreshNotificationPermission() {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionRead(await services.notifications.getPermission()));
  };
}

/** Shows the system prompt, unless the user has already answered it. */
export function requestNotificationPermission() {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionOffered());
    dispatch(permissionRead(await services.notifications.requestPermission()));
  };
}

export default permissionSlice.reducer;
