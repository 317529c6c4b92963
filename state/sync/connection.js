import { createSlice } from "@reduxjs/toolkit";

const connectionSlice = createSlice({
  name: "connection",
  initialState: {
    isDeviceOnline: true,
    isForeground: true,
    isSocketConnected: false,
    // The error code of the sync engine's latest request, or null if the server answered it.
    errorCode: null,
  },
  reducers: {
    connectionChanged(state, { payload: fields }) {
      Object.assign(state, fields);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

export const selectIsForeground = (state) => state.connection.isForeground;
export const selectIsSocketConnected = (state) => state.connection.isSocketConnected;
export const selectSyncErrorCode = (state) => state.connection.errorCode;
export const selectIsOffline = (state) =>
  !state.connection.isDeviceOnline || state.connection.errorCode === "networkError";

export default connectionSlice.reducer;
