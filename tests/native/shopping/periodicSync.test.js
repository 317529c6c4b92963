import { screen } from "@testing-library/react-native";

import { advanceTime } from "../../support/renderApp";
import { buildRun, renderRun } from "../../support/shopping";
import { ANA, CIRCLE_SNAPSHOT, DAN } from "../../support/users";

test.each(["Home", "Run"])("%s recovers an event lost on a healthy socket", async (routeName) => {
  let run = buildRun({ runnerId: DAN.id, status: "live" });
  const getSnapshot = () => ({ data: { me: ANA, ...CIRCLE_SNAPSHOT, runs: [run] } });
  await renderRun({ routeName, responses: { "GET /sync": getSnapshot } });

  run = { ...run, version: 2, status: "shopping", arrivedAt: run.startedAt };
  await advanceTime(30_000);

  expect(screen.getByText("Dan is at Corner Market")).toBeOnTheScreen();
});
