/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["ListEntriesCreate"]} data */
export function postListEntries(data) {
  return { method: "POST", url: "/list", data };
}

/** @param {Schemas["ListEntryUpdate"]} data */
export function patchListEntry(entryId, data) {
  return { method: "PATCH", url: `/list/${entryId}`, data };
}

/** @param {Schemas["ListEntriesDelete"]} data */
export function postListDeletions(data) {
  return { method: "POST", url: "/list/deletions", data };
}

/** @param {Schemas["HouseholdCreate"]} data */
export function postHousehold(data) {
  return { method: "POST", url: "/households", data };
}

export function postHouseholdAcceptance(householdId) {
  return { method: "POST", url: `/households/${householdId}/accept` };
}

export function deleteHousehold(householdId) {
  return { method: "DELETE", url: `/households/${householdId}` };
}
