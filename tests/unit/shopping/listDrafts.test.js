import { MAX_PASTED_ITEMS } from "../../../config/limits";
import createFakeStorage from "../../../dev/fakes/storage";
import { listDraftChanged } from "../../../state/shopping/listDrafts";
import { selectEntities } from "../../../state/sync/selectors";
import { createStubRuntime, startStubRuntime } from "../../support/stubRuntime";

/** Restarts the app with `draft` stored for a run that has ended. Returns the texts on My List. */
async function listRecoveredTexts(draft) {
  const killedRuntime = await startStubRuntime();
  await killedRuntime.dispatchAndSettle(listDraftChanged({ runId: "ended-run", ...draft }));
  await killedRuntime.flushStorage();

  const runtime = createStubRuntime({
    storage: createFakeStorage(killedRuntime.services.storage.values),
  });
  await jest.advanceTimersByTimeAsync(0);
  return selectEntities(runtime.getState(), "listEntries").map(({ text }) => text);
}

test("a draft whose run ended while the app was closed moves to My List", async () => {
  const draft = { items: [{ text: "Jam" }], text: "Rice" };

  expect(await listRecoveredTexts(draft)).toEqual(["Jam", "Rice"]);
});

test("a recovered draft keeps the lines past the paste limit", async () => {
  const lines = Array.from({ length: MAX_PASTED_ITEMS + 1 }, (_, index) => `Item ${index}`);

  expect(await listRecoveredTexts({ text: lines.join("\n") })).toEqual(lines);
});

test("a recovered draft splits a line that is too long for one entry", async () => {
  const words = ["a".repeat(100), "b".repeat(100)];

  expect(await listRecoveredTexts({ text: words.join(" ") })).toEqual(words);
});
