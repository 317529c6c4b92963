/** Ana is in both circles, so Dan and the Maple Street neighbours must never learn of each other. */
export const MEMBERS_BY_CIRCLE = {
  "Maple Street": ["Ana", "Rosa", "Maya"],
  Family: ["Ana", "Dan"],
};
export const HOUSEHOLD = ["Rosa", "Maya"];
export const DEVICE_OWNERS = ["Ana", "Ana", "Rosa", "Maya", "Dan"];

/** Returns `name` and everyone who shares a circle with them. */
export function getFriendNames(name) {
  return Object.values(MEMBERS_BY_CIRCLE)
    .filter((names) => names.includes(name))
    .flat();
}

/** Returns `name` and their household partner, who sees whatever is on or returns to their list. */
export function getListViewerNames(name) {
  return HOUSEHOLD.includes(name) ? HOUSEHOLD : [name];
}
