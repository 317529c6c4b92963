import account from "./account";
import board from "./board";
import chat from "./chat";
import circles from "./circles";
import favourites from "./favourites";
import liveActivity from "./liveActivity";
import location from "./location";
import media from "./media";
import notifications from "./notifications";
import runs from "./runs";
import settlements from "./settlements";
import shopping from "./shopping";
import shoppingList from "./shoppingList";
import stores from "./stores";

/**
 * What one subject adds to the store. Every property is optional.
 *
 * @typedef {object} Feature
 * @property {object} mutations Loaded at start-up, so that a stored queue finds its definitions.
 * @property {object} accountReducers Slices that are persisted, and cleared with the account.
 * @property {object} deviceReducers Slices that are persisted, and outlive a sign-out.
 * @property {object} transientReducers Slices that are not persisted, and cleared with the account.
 * @property {(context: object) => (() => void) | void} startEffects Runs once storage has been
 *   read, with `{store, services, startListening, api, socket, syncEngine}`. May return a cleanup.
 * @property {(services: object, dispatchInBackground: Function) => void} registerBackgroundTasks
 */

/** @type {Feature[]} */
export default [
  account,
  board,
  chat,
  circles,
  favourites,
  liveActivity,
  location,
  media,
  notifications,
  runs,
  settlements,
  shopping,
  shoppingList,
  stores,
];
