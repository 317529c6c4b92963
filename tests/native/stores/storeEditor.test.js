import { screen } from "@testing-library/react-native";

import { fillField, getButton, pressButton } from "../../support/interactions";
import { OWN_STORE } from "../../support/locations";
import { renderApp } from "../../support/renderApp";

function renderEditorWithoutMap(locationState = {}) {
  return renderApp({
    snapshot: { stores: [OWN_STORE] },
    route: ["StoreEditor", { store: OWN_STORE }],
    isOnline: false,
    configureServices(services) {
      services.StoreMap = null;
      services.location.setState(locationState);
    },
  });
}

test("lists a renamed store while offline", async () => {
  await renderEditorWithoutMap();

  await fillField("Store name", " Farm Shop ");
  await pressButton("Save");

  expect(getButton(/Farm Shop/)).toBeOnTheScreen();
});

test("moves the store to the device's position", async () => {
  const position = { lat: 39.78654, lon: -89.65432 };
  const { getQueuedMutations } = await renderEditorWithoutMap({ position });

  await pressButton("I’m at the store now");
  await pressButton("Save");

  expect(getQueuedMutations()).toEqual([
    { type: "stores/update", payload: { id: OWN_STORE.id, ...position } },
  ]);
});

test("does not use an approximate position", async () => {
  await renderEditorWithoutMap({ permission: "approximate" });

  await pressButton("I’m at the store now");

  expect(screen.getByText(/Check that precise location is on/)).toBeOnTheScreen();
});

test("removes the store after confirmation", async () => {
  await renderEditorWithoutMap();

  await pressButton("Remove store");
  await pressButton("Remove");

  expect(screen.getByText("No stores of your own")).toBeOnTheScreen();
});
