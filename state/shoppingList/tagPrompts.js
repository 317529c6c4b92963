import { createSlice } from "@reduxjs/toolkit";

import { selectPartnerId } from "./households";
import { selectRequestableEntries, selectRunOffers } from "./offers";
import { isRunActive } from "../../utils/runs";
import { selectUnfinishedRuns } from "../runs/selectors";
import { selectUserId } from "../session";
import { selectHasSnapshot } from "../sync/selectors";

const MAX_RECORDS = 200;

/** One record per friend's run that this device has seen live, so that each prompts only once. */
const tagPromptsSlice = createSlice({
  name: "tagPrompts",
  initialState: { records: [] },
  reducers: {
    liveRunsRecorded(state, { payload: records }) {
      state.records = [...state.records, ...records].slice(-MAX_RECORDS);
    },
    tagPromptShown(state, { payload: runId }) {
      state.records = state.records.map((record) =>
        record.runId === runId ? { runId, isDue: false } : record,
      );
    },
  },
});

export const { tagPromptShown } = tagPromptsSlice.actions;

const selectRecord = (state, runId) =>
  state.tagPrompts.records.find((record) => record.runId === runId);

export function selectDueTagPromptRun(state, currentTime) {
  return selectUnfinishedRuns(state).find(
    (run) =>
      selectRecord(state, run.id)?.isDue &&
      selectRequestableEntries(state, run.id, currentTime).length > 0,
  );
}

/** Decides when a run is first seen, so that tagging an entry later never interrupts typing. */
export function recordLiveRuns(_action, { dispatch, getState, getOriginalState }) {
  const state = getState();
  // After sign-in, a run that is already at its store may have been answered on another device.
  const isFirstSync = !selectHasSnapshot(getOriginalState());
  const records = selectUnfinishedRuns(state)
    .filter((run) => isRunActive(run) && run.runnerId !== selectUserId(state))
    .filter((run) => !selectRecord(state, run.id))
    .map((run) => ({
      runId: run.id,
      isDue:
        // The shared entries join a household partner's run without being requested.
        run.runnerId !== selectPartnerId(state) &&
        selectRunOffers(state, run.id).taggedEntries.length > 0 &&
        (!isFirstSync || run.status === "live"),
    }));
  if (records.length > 0 && selectHasSnapshot(state)) {
    dispatch(tagPromptsSlice.actions.liveRunsRecorded(records));
  }
}

export default tagPromptsSlice.reducer;
