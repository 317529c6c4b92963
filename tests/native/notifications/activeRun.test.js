import { act, screen } from "@testing-library/react-native";

import { ACTIVE_RUN_URL } from "../../../config/liveActivity";
import { buildList, renderRun, RUN_ID } from "../../support/shopping";
import { ANA, ROSA } from "../../support/users";

test("a tap on the Live Activity opens the run from a cold start", async () => {
  const { getRouteName } = await renderRun({
    routeName: "Home",
    configureServices: ({ linking }) => linking.setState({ initialUrl: ACTIVE_RUN_URL }),
  });

  expect(getRouteName()).toBe("Run");
});

test("a tap on the ongoing notification opens the run", async () => {
  const { services, getRouteName } = await renderRun({ routeName: "Home" });

  await act(async () => services.notifications.tapNotification({ url: ACTIVE_RUN_URL }));

  expect(getRouteName()).toBe("Run");
});

test("the Lock Screen does not report the runner's own items as new", async () => {
  const lists = [buildList(ANA, ["Coffee"], { seenItemCount: 0 })];

  const { services } = await renderRun({ lists });

  expect(services.liveActivity.getState().props).toMatchObject({
    headline: "Coffee",
    newItemsText: "",
  });
});

test("the run's own screen shows no banner about that run", async () => {
  const { receiveEvent } = await renderRun();

  await receiveEvent("notification:new", {
    id: "notification-1",
    actorId: ROSA.id,
    topic: "listAdded",
    translations: { en: { title: "Rosa sent you a list", body: "1 item from Corner Market" } },
    target: { runId: RUN_ID },
  });

  expect(screen.queryByText("Rosa sent you a list")).not.toBeOnTheScreen();
});
