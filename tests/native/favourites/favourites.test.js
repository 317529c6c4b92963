import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { ANA, CIRCLE_SNAPSHOT, ROSA } from "../../support/users";

const STORE = {
  id: "store-1",
  chainName: "Bluebird Coffee",
  branchName: "8 Main St",
  lat: 39,
  lon: -89,
};

function renderWithFavourite(owner, route) {
  const favourite = { id: "favourite-1", userId: owner.id, slot: "drink", item: "Latte" };
  const favourites = [
    { ...favourite, chainName: STORE.chainName, storeId: STORE.id, store: STORE },
  ];
  return renderApp({ snapshot: { ...CIRCLE_SNAPSHOT, favourites }, route, isOnline: false });
}

test("shows an edited favourite while offline", async () => {
  const { user } = await renderWithFavourite(ANA, ["Favourites"]);
  await pressButton(/Latte/);

  await user.type(screen.getByLabelText("What’s your usual?"), ", iced");
  await pressButton("Save");

  expect(screen.getByText("Latte, iced")).toBeOnTheScreen();
});

test("asks for a store before saving", async () => {
  const { user } = await renderWithFavourite(ANA, ["FavouriteEditor", { slot: "food" }]);

  await user.type(screen.getByLabelText("What’s your usual?"), "Tacos");
  await pressButton("Save");

  expect(screen.getByText("Pick the place it comes from.")).toBeOnTheScreen();
});

test("saves an unlisted store by name in a build without a map", async () => {
  await renderApp({
    route: ["FavouriteEditor", { slot: "food" }],
    configureServices: (services) => (services.StoreMap = null),
  });
  await fillField("What’s your usual?", "Tacos");
  await fillField("Search for a store", "La Esquina");

  await pressButton("Add a store that isn’t listed");
  await pressButton("Use this name");
  await pressButton("Save");

  expect(screen.getByText("Food · La Esquina")).toBeOnTheScreen();
});

test("Undo restores a removed favourite", async () => {
  await renderWithFavourite(ANA, ["Favourites"]);
  await pressButton(/Latte/);
  await pressButton("Remove favourite");

  await pressButton("Undo");

  expect(screen.getByText("Latte")).toBeOnTheScreen();
});

test("a friend's favourite becomes a surprise", async () => {
  const route = ["FriendProfile", { userId: ROSA.id }];
  const { getQueuedMutations } = await renderWithFavourite(ROSA, route);

  await pressButton(/Latte/);
  await pressButton("Plan the surprise");

  expect(getQueuedMutations()).toMatchObject([
    { payload: { recipientId: ROSA.id, text: "Latte" } },
  ]);
});

test("On me switches on while offline", async () => {
  const { user } = await renderWithFavourite(ROSA, ["FriendProfile", { userId: ROSA.id }]);

  await user.press(screen.getByRole("switch", { name: "On me" }));

  expect(screen.getByRole("switch", { name: "On me" })).toBeChecked();
});
