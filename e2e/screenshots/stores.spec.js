const { randomUUID } = require("node:crypto");

const captureScreen = require("../support/captureScreen");
const { test } = require("../support/fixtures");

test("the user's own stores", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.navigateTo("OwnStoreList");
  await captureScreen(device, "stores-empty");

  for (const [chainName, lat] of Object.entries({ "La Esquina": 39.79, "Farm Stand": 39.74 })) {
    await device.sendRequest("POST", "/stores", { id: randomUUID(), chainName, lat, lon: -89.64 });
  }
  await device.requestSync();
  await captureScreen(device, "stores-list");

  await device.getByText("La Esquina").click();
  await captureScreen(device, "stores-editor");

  await device.pressButton("Map. Tap where the store is.");
  await captureScreen(device, "stores-editor-moved");

  await device.pressButton("Remove store");
  await captureScreen(device, "stores-removal");
});

test("a favourite at an unlisted store", async ({ openDevice }) => {
  const device = await openDevice({ displayName: "Ana Torres" });
  await device.navigateTo("FavouriteEditor", { slot: "food" });
  await device.fillField("What’s your usual?", "Tacos al pastor");
  await device.fillField("Search for a store", "La Esquina");

  await device.pressButton("Add a store that isn’t listed");
  await device.pressButton("Use this name");
  await captureScreen(device, "stores-favourite-by-name");
});
