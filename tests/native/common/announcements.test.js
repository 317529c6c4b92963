import { act } from "@testing-library/react-native";

import { buildMessage, THREAD } from "../../support/chat";
import { getButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { buildList, buildRun, renderRun } from "../../support/shopping";
import { ANA, CIRCLE_SNAPSHOT, DAN } from "../../support/users";

const FRIEND_RUN = { runnerId: DAN.id, status: "live" };

test("announces nothing when a screen opens", async () => {
  const { services } = await renderRun({ run: FRIEND_RUN });

  expect(services.system.announcements).toEqual([]);
});

test("announces an arrival once although Home also shows the run", async () => {
  const { receiveEvent, services } = await renderRun({ run: FRIEND_RUN });
  const arrival = { version: 2, status: "arrived", arrivedAt: new Date().toISOString() };

  await receiveEvent("run:update", buildRun({ ...FRIEND_RUN, ...arrival }));

  expect(services.system.announcements).toEqual(["Dan is at Corner Market"]);
});

test("announces a proposed replacement", async () => {
  const list = buildList(ANA, ["Oat milk"]);
  const { receiveEvent, services } = await renderRun({ run: FRIEND_RUN, lists: [list] });
  const proposal = { version: 2, proposalText: "Soy milk", proposalStatus: "pending" };

  await receiveEvent("item:update", { ...list.items[0], ...proposal });

  expect(services.system.announcements).toEqual(["Soy milk instead?"]);
});

test("announces a field's error", async () => {
  const { services, user } = await renderApp({ route: ["CircleCreation"] });

  await user.press(getButton("Create circle"));

  expect(services.system.announcements).toEqual(["Give your circle a name."]);
});

test("announces a lost connection", async () => {
  const { services } = await renderApp();

  await act(async () => services.system.setState({ network: "offline" }));

  expect(services.system.announcements).toEqual(["No signal. You’re seeing your saved copy."]);
});

test("announces only other people's messages in the open thread", async () => {
  const { receiveEvent, services } = await renderApp({
    snapshot: CIRCLE_SNAPSHOT,
    route: ["MessageThread", THREAD],
    responses: { "GET /messages": { data: { messages: [buildMessage(1)], hasOlder: false } } },
  });

  await receiveEvent("message:new", buildMessage(2));
  await receiveEvent("message:new", buildMessage(3, { senderId: ANA.id }));

  expect(services.system.announcements).toEqual(["Rosa: Message 2"]);
});

test("announces the first list that arrives on an empty checklist", async () => {
  const { receiveList, services } = await renderRun();

  await receiveList(buildList(DAN, ["Eggs", "Bread"], { seenItemCount: 0 }));

  expect(services.system.announcements).toEqual(["Dan added 2 items"]);
});
