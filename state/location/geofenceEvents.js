import { regionStateReported, selectIsInsideRegion } from "./geofences";
import { selectAreNudgesEnabled, sendNudge } from "./nudges";
import { presentPrompt } from "./prompts";
import { selectMonitoredRun, selectRunRegions } from "./regions";
import { canAdvanceStatus, isRunActive, isRunStale } from "../../utils/runs";
import { updateRun } from "../runs/mutations";
import { getServerTime } from "../sync/clock";

/** A due run has been started by the server, although this device may not have synced since. */
function getRunInProgress(state) {
  const run = selectMonitoredRun(state);
  const isInProgress =
    run && (isRunActive(run) || Date.parse(run.scheduledFor) <= getServerTime(state));
  return isInProgress ? run : null;
}

function reportArrival(run) {
  return (dispatch, getState) => {
    if (isRunStale(run, getServerTime(getState()))) {
      return;
    }
    if (canAdvanceStatus(run, "arrived")) {
      dispatch(updateRun({ id: run.id, status: "arrived" }));
    } else if (run.departedAt) {
      dispatch(updateRun({ id: run.id, departed: false }));
    }
  };
}

function reportDeparture(run) {
  return async (dispatch, getState) => {
    const state = getState();
    const isInsideBranch = selectRunRegions(state).some(({ id }) =>
      selectIsInsideRegion(state, id),
    );
    if (isInsideBranch || run.departedAt || canAdvanceStatus(run, "arrived")) {
      return;
    }
    dispatch(updateRun({ id: run.id, departed: true }));
    await dispatch(
      presentPrompt({
        kind: "departure",
        values: { store: run.chainName },
        route: { name: "Run", params: { runId: run.id } },
      }),
    );
  };
}

/** Handles one Enter or Exit from the geofence task, in the foreground or the background. */
export function handleGeofenceEvent({ regionId, isInside }) {
  return async (dispatch, getState) => {
    const state = getState();
    const wasInside = selectIsInsideRegion(state, regionId);
    // Registration emits Exit for every region; ignore Exit unless regionId has a recorded Enter.
    if (!isInside && !wasInside) {
      return;
    }
    dispatch(regionStateReported({ regionId, isInside }));

    const run = getRunInProgress(state);
    if (run && selectRunRegions(state).some(({ id }) => id === regionId)) {
      await dispatch(isInside ? reportArrival(run) : reportDeparture(run));
    } else if (!run && !wasInside && selectAreNudgesEnabled(state)) {
      await dispatch(sendNudge(regionId));
    }
  };
}
