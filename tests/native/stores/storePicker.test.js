import { screen } from "@testing-library/react-native";

import { renderGoLive } from "../../support/goLive";
import { fillField, getButton, pressButton, pressControl } from "../../support/interactions";

const SEARCH_LABEL = "Search for a store";

test("sorts the server's branches by true distance", async () => {
  await renderGoLive();

  const distances = screen.getAllByText(/ mi$/).map((element) => element.props.children);

  expect(distances).toEqual([
    "12 Elm St · 0.8 mi",
    "480 Lake Ave · 2.4 mi",
    "2100 Commerce Dr · 4.3 mi",
  ]);
});

test("sends only a rounded position", async () => {
  const position = { lat: 39.78654, lon: -89.65432 };

  const { requests } = await renderGoLive({
    configureServices: ({ location }) =>
      location.setState({ permission: "foregroundOnly", position }),
  });

  const searches = requests.filter(({ url }) => url === "/stores");
  expect(searches.at(-1).params).toEqual({ q: "", lat: 39.78, lon: -89.66 });
});

test("shows distances once the user allows location", async () => {
  await renderGoLive({ configureServices: undefined });

  await pressButton("Show nearby");

  expect(screen.getByText("12 Elm St · 0.8 mi")).toBeOnTheScreen();
});

test("offers Settings when location is denied", async () => {
  await renderGoLive({
    configureServices: ({ location }) => location.setState({ permission: "denied" }),
  });

  expect(getButton("Open Settings")).toBeOnTheScreen();
});

test("finds a chain by its alias offline", async () => {
  await renderGoLive({ isOnline: false });

  await fillField(SEARCH_LABEL, "home dep");

  expect(screen.getByRole("radio", { name: "The Home Depot, Any location" })).toBeOnTheScreen();
});

test("returns to the list to choose another store", async () => {
  await renderGoLive();
  await pressControl("radio", /12 Elm St/);

  await pressButton("Choose another store");

  expect(screen.getByRole("radio", { name: /12 Elm St/ })).not.toBeChecked();
});

test("names the limit when the search text is too long", async () => {
  await renderGoLive();

  await fillField(SEARCH_LABEL, "a".repeat(81));

  expect(screen.getByText("Keep it to 80 characters or fewer.")).toBeOnTheScreen();
});

describe("an unlisted store", () => {
  async function openUnlistedForm() {
    const app = await renderGoLive();
    await fillField(SEARCH_LABEL, " La Esquina ");
    await pressButton("Add a store that isn’t listed");
    return app;
  }

  test("can be used by name", async () => {
    const { getPayloads } = await openUnlistedForm();

    await pressButton("Use this name");
    await pressButton("Tell Maple Street");

    expect(getPayloads("runs/create")).toMatchObject([{ chainName: "La Esquina", storeId: null }]);
  });

  test("becomes the run's store when it is given a position", async () => {
    const { getPayloads } = await openUnlistedForm();

    await pressButton("Place it on the map");
    await pressButton("Map. Tap where the store is.");
    await pressButton("Save this store");
    await pressButton("Tell Maple Street");

    const [{ storeId }] = getPayloads("runs/create");
    expect(getPayloads("stores/create")).toEqual([
      { id: storeId, chainName: "La Esquina", lat: 39.78, lon: -89.64 },
    ]);
  });
});
