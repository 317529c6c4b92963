import { createSlice } from "@reduxjs/toolkit";

import { socketEventReceived } from "../sync/actions";

/** The notification that the foreground banner shows, or null. */
const incomingSlice = createSlice({
  name: "incomingNotification",
  initialState: null,
  reducers: {
    incomingNotificationDismissed: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(socketEventReceived, (state, { payload: { event, data } }) =>
      event === "notification:new" ? data : state,
    ),
});

export const { incomingNotificationDismissed } = incomingSlice.actions;

export const selectIncomingNotification = (state) => state.incomingNotification;

export default incomingSlice.reducer;
