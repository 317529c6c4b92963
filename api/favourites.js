/** @param {import("./schema").components["schemas"]["FavouriteUpdate"]} data */
export function putFavourite(slot, data) {
  return { method: "PUT", url: `/favourites/${slot}`, data };
}

export function deleteFavourite(slot) {
  return { method: "DELETE", url: `/favourites/${slot}` };
}
