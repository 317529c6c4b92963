import { act, screen } from "@testing-library/react-native";

import { updateRun } from "../../../state/runs/mutations";
import { renderRun, RUN_ID } from "../../support/shopping";

test("confirms a live run that the server has", async () => {
  await renderRun({ run: { status: "live" } });

  expect(screen.getByText("You’re live!")).toBeOnTheScreen();
});

test("says that a stale run takes no more lists", async () => {
  await renderRun({ run: { status: "live", startedAt: "2020-01-01T12:00:00Z" } });

  expect(screen.getByText("You can still add things for yourself.")).toBeOnTheScreen();
});

test("says that a run started offline has not reached the circle", async () => {
  const run = { status: "scheduled", scheduledFor: new Date().toISOString(), startedAt: null };
  const { store } = await renderRun({ run, isOnline: false });

  await act(async () => store.dispatch(updateRun({ id: RUN_ID, status: "live" })));

  expect(screen.getByRole("heading", { name: "Waiting for signal" })).toBeOnTheScreen();
});
