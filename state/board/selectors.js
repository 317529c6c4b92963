import { createSelector } from "@reduxjs/toolkit";

import { isTaggedFor } from "../../utils/storeTag";
import { selectRunById } from "../runs/selectors";
import { selectEntities, selectEntity } from "../sync/selectors";

const selectPins = (state) => selectEntities(state, "boardPins");

/** @returns {import("../../api/schema").components["schemas"]["BoardPinResponse"] | undefined} */
export const selectPinById = (state, pinId) => selectEntity(state, "boardPins", pinId);

export const selectCirclePins = createSelector(
  [selectPins, (_state, circleId) => circleId],
  (pins, circleId) => pins.filter((pin) => pin.circleId === circleId),
);

/** Selects the unclaimed pins that fit the run's store: those tagged for it, then untagged ones. */
export const selectPinsForRun = createSelector(
  [selectPins, (state, runId) => selectRunById(state, runId)?.chainName ?? ""],
  (pins, chainName) => {
    const unclaimedPins = pins.filter((pin) => !pin.claimedRunId);
    return [
      ...unclaimedPins.filter((pin) => isTaggedFor(pin, chainName)),
      ...unclaimedPins.filter((pin) => !pin.storeTag),
    ];
  },
);
