import { createSlice } from "@reduxjs/toolkit";

import { mutationEnqueued } from "./actions";

const DATE_HEADER_RESOLUTION_MS = 1000;

const clockSlice = createSlice({
  name: "clock",
  initialState: { offsetMs: 0, lastEditTime: 0 },
  reducers: {
    clockCalibrated: (_state, { payload }) => payload,
  },
  extraReducers(builder) {
    builder.addCase(mutationEnqueued, (state, { payload: mutation }) => {
      state.lastEditTime = Date.parse(mutation.editedAt);
    });
  },
});

/** Returns the device's time corrected to the server's, in epoch milliseconds. */
export function getServerTime(state) {
  return Date.now() + state.clock.offsetMs;
}

/** Returns the `Edited-At` value for a new mutation, never earlier than the previous one. */
export function getEditTimestamp(state) {
  return new Date(Math.max(getServerTime(state), state.clock.lastEditTime)).toISOString();
}

/**
 * The server wrote `dateHeader` between `sentAt` and now, which bounds the clock offset. An offset
 * inside the bounds is kept, so a slow response cannot spoil a good estimate.
 */
export function calibrateClock(dateHeader, sentAt) {
  return (dispatch, getState) => {
    const headerTime = Date.parse(dateHeader);
    if (Number.isNaN(headerTime)) {
      return;
    }
    const { clock, queue } = getState();
    const minOffsetMs = headerTime - Date.now();
    const maxOffsetMs = headerTime + DATE_HEADER_RESOLUTION_MS - sentAt;
    const offsetMs = Math.min(Math.max(clock.offsetMs, minOffsetMs), maxOffsetMs);
    // A clock that ran ahead leaves lastEditTime in the future. With nothing queued, it can return
    // to the server's time, at which the server has capped every edit that it received.
    const lastEditTime =
      queue.mutations.length === 0
        ? Math.min(clock.lastEditTime, Date.now() + maxOffsetMs)
        : clock.lastEditTime;
    if (offsetMs !== clock.offsetMs || lastEditTime !== clock.lastEditTime) {
      dispatch(clockSlice.actions.clockCalibrated({ offsetMs, lastEditTime }));
    }
  };
}

export default clockSlice.reducer;
