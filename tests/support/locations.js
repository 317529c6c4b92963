/** Stores, favourites and runs for the tests of arrival and nudges. */
import { buildLiveRun } from "./liveRun";
import { ANA } from "./people";

function buildStore(id, chainName, lat, lon) {
  return { id, version: 1, chainName, branchName: id, category: "grocery", lat, lon };
}

export const ELM_BRANCH = buildStore("elm", "Corner Market", 39.79, -89.6425);
export const LAKE_BRANCH = buildStore("lake", "Corner Market", 39.752, -89.6232);
export const COFFEE_SHOP = buildStore("coffee", "Bluebird Coffee", 39.7838, -89.6556);
export const BAKERY = buildStore("bakery", "Sweet Pea Bakery", 39.766, -89.644);

/** Builds `count` branches north of the town center, nearest first. */
export function buildDistantBranches(count) {
  return Array.from({ length: count }, (_, index) =>
    buildStore(`branch-${index}`, "Corner Market", 40 + index / 100, -89.65),
  );
}

export function buildFavourite(user, item, store) {
  const fields = { version: 1, userId: user.id, slot: "drink", item, storeId: store.id, store };
  return { id: `${user.id}-${store.id}`, ...fields };
}

export function buildOwnRun(fields) {
  return buildLiveRun(ANA, { storeId: ELM_BRANCH.id, ...fields });
}
