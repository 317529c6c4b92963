/** Stores, favourites and runs for the tests of arrival and nudges. */
import { buildLiveRun } from "./runs";
import { buildStore, ELM_STORE } from "./stores";
import { ANA } from "./users";

export const COFFEE_SHOP = buildStore("coffee", "Bluebird Coffee", "3 Oak St", [39.7838, -89.6556]);
export const BAKERY = buildStore("bakery", "Sweet Pea Bakery", "9 Ash St", [39.766, -89.644]);

export const OWN_STORE = {
  ...buildStore("own-store", "Farm Stand", "", [39.77, -89.61]),
  sourceId: null,
  creatorId: ANA.id,
};

/** Builds `count` branches north of the town center, nearest first. */
export function buildDistantBranches(count) {
  return Array.from({ length: count }, (_, index) =>
    buildStore(`branch-${index}`, "Corner Market", `${index} North Rd`, [40 + index / 100, -89.65]),
  );
}

export function buildFavourite(user, item, store) {
  const fields = { version: 1, userId: user.id, slot: "drink", item, storeId: store.id, store };
  return { id: `${user.id}-${store.id}`, chainName: store.chainName, ...fields };
}

export function buildOwnRun(fields) {
  return buildLiveRun(ANA, { storeId: ELM_STORE.id, ...fields });
}
