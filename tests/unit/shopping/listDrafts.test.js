import createFakeStorage from "../../../dev/fakes/storage";
import { listDraftChanged } from "../../../state/shopping/listDrafts";
import { selectEntities } from "../../../state/sync/selectors";
import { createStubRuntime, startStubRuntime } from "../../support/stubRuntime";

test("a draft whose run ended while the app was closed moves to My List", async () => {
  const killedRuntime = await startStubRuntime();
  const draft = { runId: "ended-run", items: [{ text: "Jam" }], text: "Rice" };
  await killedRuntime.dispatchAndSettle(listDraftChanged(draft));
  await killedRuntime.flushStorage();

  const runtime = createStubRuntime({
    storage: createFakeStorage(killedRuntime.services.storage.values),
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(selectEntities(runtime.getState(), "listEntries")).toMatchObject([
    { text: "Jam" },
    { text: "Rice" },
  ]);
});
