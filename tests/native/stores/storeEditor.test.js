import { screen } from "@testing-library/react-native";
import { Pressable } from "react-native";

import { fillField, getButton, pressButton } from "../../support/interactions";
import { OWN_STORE } from "../../support/locations";
import { renderApp } from "../../support/renderApp";

function renderEditor(StoreMap = null) {
  return renderApp({
    snapshot: { stores: [OWN_STORE] },
    route: ["StoreEditor", { store: OWN_STORE }],
    isOnline: false,
    configureServices(services) {
      services.StoreMap = StoreMap;
    },
  });
}

test("lists a renamed store while offline", async () => {
  await renderEditor();

  await fillField("Store name", " Farm Shop ");
  await pressButton("Save");

  expect(getButton(/Farm Shop/)).toBeOnTheScreen();
});

test("moves the store to the position that is tapped on the map", async () => {
  const position = { lat: 39.78654, lon: -89.65432 };
  const { getQueuedMutations } = await renderEditor(({ label, onPress }) => (
    <Pressable role="button" aria-label={label} onPress={() => onPress(position)} />
  ));

  await pressButton("Map. Tap where the store is.");
  await pressButton("Save");

  expect(getQueuedMutations()).toEqual([
    { type: "stores/update", payload: { id: OWN_STORE.id, ...position } },
  ]);
});

test("removes the store after confirmation", async () => {
  await renderEditor();

  await pressButton("Remove store");
  await pressButton("Remove");

  expect(screen.getByText("No stores of your own")).toBeOnTheScreen();
});
