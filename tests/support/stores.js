/** Stores around the fake position. Distances from it are 0.8, 2.4 and 4.3 miles. */

export function buildStore(id, chainName, branchName, [lat, lon]) {
  return { id, version: 1, chainName, branchName, category: "grocery", lat, lon };
}

export const ELM_STORE = buildStore("elm", "Corner Market", "12 Elm St", [39.79, -89.6425]);
export const LAKE_STORE = buildStore("lake", "Corner Market", "480 Lake Ave", [39.752, -89.6232]);
const VALLEY_STORE = buildStore(
  "valley",
  "Valley Wholesale",
  "2100 Commerce Dr",
  [39.741, -89.712],
);

export const STORE_SEARCH_RESPONSES = {
  "GET /stores": ({ params }) => ({
    data: {
      chains: [],
      stores: [VALLEY_STORE, LAKE_STORE, ELM_STORE].filter(({ chainName }) =>
        chainName.includes(params.q),
      ),
    },
  }),
};

export function grantLocationPermission(services) {
  services.location.setState({ permission: "foregroundOnly" });
}
