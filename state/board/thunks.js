import { createPin } from "./mutations";
import { selectCirclePins, selectPinById } from "./selectors";
import { MAX_OPEN_BOARD_PINS } from "../../config/limits";
import { addItems } from "../runs/mutations";

/** Pins a need under a new id. Returns an error if the board is full, and otherwise null. */
export function addPin({ circleId, text, storeTag }) {
  return (dispatch, getState, { services }) => {
    if (selectCirclePins(getState(), circleId).length >= MAX_OPEN_BOARD_PINS) {
      return { code: "tooManyBoardPins", details: { limit: MAX_OPEN_BOARD_PINS } };
    }
    dispatch(createPin({ id: services.system.createId(), circleId, text, storeTag }));
    return null;
  };
}

/** Adds a pin to its author's list on the user's run. Returns the item's id, or null if claimed. */
export function claimPin({ pinId, runId }) {
  return (dispatch, getState, { services }) => {
    const pin = selectPinById(getState(), pinId);
    if (!pin || pin.claimedRunId) {
      return null;
    }
    const item = { id: services.system.createId(), text: pin.text, boardPinId: pin.id };
    dispatch(addItems({ runId, requesterId: pin.userId, items: [item] }));
    return item.id;
  };
}
