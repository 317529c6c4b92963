import { act, screen } from "@testing-library/react-native";

import navigationRef from "../../../navigation/navigationRef";
import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, CIRCLE_SNAPSHOT, DAN } from "../../support/users";

const NOTIFICATION = {
  id: "notification-1",
  version: 1,
  actorId: DAN.id,
  topic: "runCancelled",
  translations: {
    en: { title: "Dan cancelled the run", body: "Your items are back on My List." },
    es: { title: "Dan ya no va", body: "Tus artículos volvieron a Mi lista." },
  },
  target: { runId: "run-1" },
  read: false,
  createdAt: "2027-01-08T17:00:00Z",
};
const SNAPSHOT = { ...CIRCLE_SNAPSHOT, notifications: [NOTIFICATION] };
const NOTIFICATION_BUTTON = { name: /Dan cancelled the run/ };

describe("list", () => {
  test("explains itself when it is empty", async () => {
    await renderApp({ route: ["NotificationList"] });

    expect(screen.getByText("All quiet for now")).toBeOnTheScreen();
  });

  test("shows the text in the current language", async () => {
    const me = { ...ANA, language: "es" };
    await renderApp({ snapshot: { ...SNAPSHOT, me }, route: ["NotificationList"] });

    expect(screen.getByText("Dan ya no va")).toBeOnTheScreen();
  });

  test("opens the screen that a row is about", async () => {
    const app = await renderApp({ snapshot: SNAPSHOT, route: ["NotificationList"] });

    await app.user.press(screen.getByRole("button", NOTIFICATION_BUTTON));

    expect(app.getRouteName()).toBe("MyList");
  });

  test("marks its rows read when it closes", async () => {
    const app = await renderApp({ snapshot: SNAPSHOT, route: ["NotificationList"] });

    await app.user.press(getButton("Back"));

    expect(app.getQueuedMutations()).toEqual([
      { type: "notifications/markRead", payload: { ids: [NOTIFICATION.id] } },
    ]);
  });
});

test("opening the screen that a notification is about marks it read", async () => {
  const otherNotification = { ...NOTIFICATION, id: "notification-2", target: { runId: "run-2" } };
  const snapshot = { ...SNAPSHOT, notifications: [NOTIFICATION, otherNotification] };

  const app = await renderApp({ snapshot, route: ["Run", NOTIFICATION.target] });

  expect(app.getQueuedMutations()).toEqual([
    { type: "notifications/markRead", payload: { ids: [NOTIFICATION.id] } },
  ]);
});

describe("foreground banner", () => {
  test("opens the screen that it is about", async () => {
    const app = await renderApp({ snapshot: CIRCLE_SNAPSHOT });
    await app.receiveEvent("notification:new", NOTIFICATION);

    await app.user.press(screen.getByRole("button", NOTIFICATION_BUTTON));

    expect(app.getRouteName()).toBe("MyList");
  });

  test("is not shown over the screen that it is about", async () => {
    const target = { requestId: "request-1" };
    const app = await renderApp({ snapshot: CIRCLE_SNAPSHOT, route: ["Receipt", target] });

    await app.receiveEvent("notification:new", { ...NOTIFICATION, topic: "delivered", target });

    expect(screen.queryByRole("button", NOTIFICATION_BUTTON)).not.toBeOnTheScreen();
  });

  test("closes when the user opens that screen another way", async () => {
    const app = await renderApp({ snapshot: CIRCLE_SNAPSHOT });
    await app.receiveEvent("notification:new", NOTIFICATION);

    await act(async () => navigationRef.navigate("Run", NOTIFICATION.target));

    expect(screen.queryByRole("button", NOTIFICATION_BUTTON)).not.toBeOnTheScreen();
  });

  test("dismisses itself", async () => {
    const app = await renderApp({ snapshot: CIRCLE_SNAPSHOT });
    await app.receiveEvent("notification:new", NOTIFICATION);

    await advanceTime(6000);

    expect(screen.queryByRole("button", NOTIFICATION_BUTTON)).not.toBeOnTheScreen();
  });
});

describe("taps", () => {
  test.each([
    ["runLive", { runId: "run-1" }, "Run"],
    ["delivered", { requestId: "request-1" }, "Receipt"],
    ["surpriseDelivered", { requestId: "request-1" }, "Receipt"],
    ["chatMessage", { threadType: "direct", threadId: DAN.id }, "MessageThread"],
  ])("a %s push opens its screen from a cold start", async (topic, target, name) => {
    await renderApp({
      snapshot: CIRCLE_SNAPSHOT,
      configureServices: ({ notifications }) =>
        notifications.tapNotification({ id: "notification-2", topic, target }),
    });
    await advanceTime();

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: target });
  });

  test("a local notification opens its route", async () => {
    const { services, getRouteName } = await renderApp();

    await act(async () => services.notifications.tapNotification({ route: { name: "RunBuddy" } }));

    expect(getRouteName()).toBe("RunBuddy");
  });
});

test("a switch in the settings updates the profile", async () => {
  const app = await renderApp({ route: ["NotificationSettings"], isOnline: false });

  await app.user.press(screen.getByRole("switch", { name: "Messages" }));

  expect(screen.getByRole("switch", { name: "Messages" })).toBeChecked();
  expect(app.getQueuedMutations()).toMatchObject([{ payload: { pushChatMessages: true } }]);
});

test("the device registers its push token after signing in", async () => {
  const { requests, services } = await renderApp();

  expect(requests.filter(({ url }) => url === "/me/device")).toMatchObject([
    { data: { token: services.notifications.getState().pushToken } },
  ]);
});

test("Android channels are named in the user's language", async () => {
  const { services } = await renderApp({ snapshot: { me: { ...ANA, language: "es" } } });

  expect(services.notifications.getState().channelsById.delivered.name).toBe("Entregas");
});
