import createFakeStorage from "../../../dev/fakes/storage";
import { COFFEE_SHOP } from "../../support/locations";
import { createStubRuntime } from "../../support/stubRuntime";
import { ANA } from "../../support/users";

const VERSION_1_FAVOURITE = { slot: "drink", item: "Latte", store: COFFEE_SHOP };

/** Launches the app on storage in which `slice` was written under `key` at version 1. */
async function startFromVersion1(key, slice) {
  const fields = Object.entries({ ...slice, _persist: { version: 1, rehydrated: true } });
  const serializedFields = fields.map(([name, value]) => [name, JSON.stringify(value)]);
  const storage = createFakeStorage();
  await storage.setItem(`persist:${key}`, JSON.stringify(Object.fromEntries(serializedFields)));
  const runtime = createStubRuntime({ storage });
  await runtime.ready;
  return runtime;
}

function startWithVersion1Mutation(type, payload) {
  const mutation = { id: "mutation-1", type, payload, userId: ANA.id, scopeIds: [], errorCount: 0 };
  return startFromVersion1("queue", { mutations: [mutation], rejections: [] });
}

test("a cached favourite of version 1 gets its store's name", async () => {
  const byId = { "favourite-1": { id: "favourite-1", ...VERSION_1_FAVOURITE } };

  const runtime = await startFromVersion1("confirmed.favourites", { byId, deletedIds: {} });

  expect(runtime.getEntity("favourites", "favourite-1").chainName).toBe("Bluebird Coffee");
});

test("a queued favourite of version 1 gets its store's name", async () => {
  const runtime = await startWithVersion1Mutation("favourites/set", VERSION_1_FAVOURITE);

  expect(runtime.getQueue()[0].payload.chainName).toBe("Bluebird Coffee");
});

test("another queued mutation of version 1 is unchanged", async () => {
  const runtime = await startWithVersion1Mutation("favourites/remove", { slot: "drink" });

  expect(runtime.getQueue()[0].payload).toEqual({ slot: "drink" });
});
