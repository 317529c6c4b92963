import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { ANA, DAN } from "../../support/people";
import { renderApp } from "../../support/renderApp";
import { buildList, buildRun, renderRun } from "../../support/shopping";

const FRIEND_RUN = { runnerId: DAN.id, status: "live" };

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("announces nothing when a screen opens", async () => {
  await renderRun({ run: FRIEND_RUN });

  expect(getAnnouncements()).toEqual([]);
});

test("announces an arrival once although Home also shows the run", async () => {
  const { receiveEvent } = await renderRun({ run: FRIEND_RUN });
  const arrival = { version: 2, status: "arrived", arrivedAt: new Date().toISOString() };

  await receiveEvent("run:update", buildRun({ ...FRIEND_RUN, ...arrival }));

  expect(getAnnouncements()).toEqual(["Dan is at Corner Market"]);
});

test("announces a proposed replacement", async () => {
  const list = buildList(ANA, ["Oat milk"]);
  const { receiveEvent } = await renderRun({ run: FRIEND_RUN, lists: [list] });
  const proposal = { version: 2, proposalText: "Soy milk", proposalStatus: "pending" };

  await receiveEvent("item:update", { ...list.items[0], ...proposal });

  expect(getAnnouncements()).toEqual(["Soy milk instead?"]);
});

test("announces a field's error", async () => {
  const { user } = await renderApp({ route: ["CircleCreation"] });

  await user.press(screen.getByRole("button", { name: "Create circle" }));

  expect(getAnnouncements()).toEqual(["Give your circle a name."]);
});

test("announces a lost connection", async () => {
  const { services } = await renderApp();

  await act(async () => services.system.setState({ network: "offline" }));

  expect(getAnnouncements()).toEqual(["No signal. You’re seeing your saved copy."]);
});
