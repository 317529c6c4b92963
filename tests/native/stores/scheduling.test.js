import { screen } from "@testing-library/react-native";

import { LIVE_RUN, renderGoLive, SCHEDULED_RUN } from "../../support/goLive";
import { getButton, pressButton, pressControl } from "../../support/interactions";
import { ELM_STORE } from "../../support/stores";

function renderRunEditor() {
  return renderGoLive({
    params: { runId: SCHEDULED_RUN.id },
    snapshot: { runs: [SCHEDULED_RUN], stores: [ELM_STORE] },
  });
}

test("schedules a run for the picked local day and time", async () => {
  const { getPayloads } = await renderGoLive({ params: { storeName: "Costco" } });

  await pressControl("tab", "Schedule");
  await pressButton(/Leaving at/);
  await pressControl("radio", /^3:00\sPM/);
  await pressButton("Day, Tomorrow");
  await pressControl("radio", "Tuesday");
  await pressButton("Schedule run");

  expect(getPayloads("runs/create")[0].scheduledFor).toBe(new Date(2027, 0, 12, 15).toISOString());
});

test("editing a scheduled run keeps the fields that were not changed", async () => {
  const { getPayloads } = await renderRunEditor();
  const { id, chainName, storeId, circleIds, scheduledFor } = SCHEDULED_RUN;

  await pressControl("radio", "30 min");
  await pressButton("Save changes");

  expect(getPayloads("runs/update")).toEqual([
    { id, chainName, storeId, circleIds, scheduledFor, etaMinutes: 30 },
  ]);
});

test("stops editing when the run starts", async () => {
  const { receiveEvent } = await renderRunEditor();

  await receiveEvent("run:update", { ...LIVE_RUN, version: 2 });

  expect(screen.getByText("This run can’t be changed")).toBeOnTheScreen();
});

test("names the limit instead of scheduling a 21st run", async () => {
  const runs = Array.from({ length: 20 }, (_, index) => ({ ...SCHEDULED_RUN, id: `run-${index}` }));
  await renderGoLive({ params: { storeName: "Costco" }, snapshot: { runs } });

  await pressControl("tab", "Schedule");

  expect(screen.getByText(/up to 20 runs scheduled/)).toBeOnTheScreen();
  expect(getButton("Schedule run")).toBeDisabled();
});
