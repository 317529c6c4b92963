import { screen } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS } from "../../../utils/dates";
import { getButton, pressButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { buildList, buildRun, renderRun } from "../../support/shopping";
import { ANA, CIRCLE_SNAPSHOT, DAN } from "../../support/users";

function renderHome(run, lists) {
  return renderRun({ routeName: "Home", run, lists });
}

function getTimestamp(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

test("shows the empty state and Start a circle to a new account", async () => {
  await renderApp();

  expect(screen.getByText("No runs yet — start a circle")).toBeOnTheScreen();
  expect(getButton("Start a circle")).toBeOnTheScreen();
});

test("offers Go live when the user's circles have no runs", async () => {
  await renderApp({ snapshot: CIRCLE_SNAPSHOT });

  expect(getButton("Go live")).toBeOnTheScreen();
});

test("shows a friend's live run with its circle and ETA", async () => {
  await renderHome({ runnerId: DAN.id, status: "live" });

  expect(screen.getByText("Dan is heading to Corner Market")).toBeOnTheScreen();
  expect(screen.getByText("Maple Street · 20 min away")).toBeOnTheScreen();
});

test("opens the list editor from a friend's run", async () => {
  const { getRouteName } = await renderHome({ runnerId: DAN.id });

  await pressButton("Add my list");

  expect(getRouteName()).toBe("AddItems");
});

test("does not offer Add my list once the runner stops taking lists", async () => {
  await renderHome({ runnerId: DAN.id, acceptsRequests: false });

  expect(screen.getByText("Not taking more lists")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add my list" })).not.toBeOnTheScreen();
});

test("shows a scheduled run with its day", async () => {
  await renderHome({ runnerId: DAN.id, status: "scheduled", scheduledFor: getTimestamp(DAY_MS) });

  expect(getButton(/Dan · Corner Market/)).toHaveTextContent(/Tomorrow/);
});

test("mounts only a window of 300 scheduled runs", async () => {
  const run = buildRun({
    runnerId: DAN.id,
    status: "scheduled",
    scheduledFor: getTimestamp(DAY_MS),
  });
  const runs = Array.from({ length: 300 }, (_, index) => ({ ...run, id: `run-${index}` }));

  await renderApp({ snapshot: { ...CIRCLE_SNAPSHOT, runs } });

  expect(screen.getAllByText("Dan · Corner Market").length).toBeLessThan(30);
});

test("hides a friend's run twelve hours after it started", async () => {
  await renderHome({ runnerId: DAN.id, startedAt: getTimestamp(-13 * HOUR_MS) });

  expect(screen.getByText("Nobody’s out right now")).toBeOnTheScreen();
});

test("lets the runner cancel a stale run", async () => {
  const app = await renderHome({ startedAt: getTimestamp(-13 * HOUR_MS) });

  await pressButton("Cancel run");
  await pressButton("Yes, cancel it");

  expect(app.getLastRequest().data).toEqual({ status: "cancelled" });
});

test("shows a requester their incoming delivery", async () => {
  await renderHome({ runnerId: DAN.id, status: "done" }, [buildList(ANA, ["Eggs"])]);

  expect(screen.getByText("Dan is bringing your things")).toBeOnTheScreen();
});

test("syncs every 30 seconds while it shows an active run", async () => {
  const { requests } = await renderHome({ runnerId: DAN.id });
  const countSyncs = () => requests.filter(({ url }) => url === "/sync").length;
  const initialCount = countSyncs();

  await advanceTime(30_000);

  expect(countSyncs()).toBe(initialCount + 1);
});
