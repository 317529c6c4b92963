const createSharedCircle = require("./createSharedCircle");
const { postRun } = require("./shoppingRuns");

const TOWN_CENTER = { lat: 39.78, lon: -89.65 };

async function findStore(device, chainName) {
  const query = new URLSearchParams({ chainName, lat: 39.78, lon: -89.64 });
  const { stores } = await device.sendRequest("GET", `/stores/branches?${query}`);
  return stores[0];
}

function moveDevice({ page }, { lat, lon }) {
  return page.evaluate((position) => window.totealong.services.location.moveDevice(position), {
    lat,
    lon,
  });
}

/** The first of `devices` goes live to `chainName` and opens the run. Resolves with its store. */
async function openLiveRun(devices, chainName) {
  const [runner] = devices;
  const circle = await createSharedCircle(devices);
  const store = await findStore(runner, chainName);
  const run = await postRun(runner, circle, { chainName, storeId: store?.id });
  await runner.requestSync();
  await runner.navigateTo("Run", { runId: run.id });
  return store;
}

module.exports = { TOWN_CENTER, findStore, moveDevice, openLiveRun };
