import * as Notifications from "expo-notifications";
import { createLiveActivity } from "expo-widgets";

import androidService from "../../../services/liveActivity/index.android";
import iosService from "../../../services/liveActivity/index.ios";

jest.mock("expo-notifications", () => ({ scheduleNotificationAsync: jest.fn() }));
jest.mock("expo-widgets", () => {
  const factory = { getInstances: jest.fn(), start: jest.fn() };
  return {
    createLiveActivity: () => factory,
    addPushToStartTokenListener: () => ({ remove() {} }),
  };
});
jest.mock("../../../services/liveActivity/RunActivity", () => "");
jest.mock("../../../services/liveActivity/buddyImage", () => jest.fn());

const PROPS = {
  caption: "Corner Market · next for Rosa",
  headline: "Eggs",
  countText: "1/2",
  cartText: "In the cart: Milk",
  newItemsText: "",
  countdownEndMs: 0,
};

const factory = createLiveActivity();

function createActivity(id) {
  return {
    getId: () => id,
    getPushToken: async () => `${id}-token`,
    addPushTokenListener: jest.fn(),
    update: jest.fn(),
    end: jest.fn(),
  };
}

beforeEach(() => {
  factory.getInstances.mockReturnValue([]);
  factory.start.mockClear().mockReturnValue(createActivity("started"));
});

describe("iOS", () => {
  test("starts an activity that opens the active run", async () => {
    await iosService.showActivity(PROPS, { canStart: true });

    expect(factory.start).toHaveBeenCalledWith(PROPS, "totealong://active-run", undefined);
  });

  test("updates an activity that outlived the app instead of starting another", async () => {
    const activity = createActivity("existing");
    factory.getInstances.mockReturnValue([activity]);

    await iosService.showActivity(PROPS, { canStart: true });

    expect(activity.update).toHaveBeenCalledWith(PROPS, undefined);
    expect(factory.start).not.toHaveBeenCalled();
  });

  test("ends a duplicate activity", async () => {
    const activities = [createActivity("first"), createActivity("duplicate")];
    factory.getInstances.mockReturnValue(activities);

    await iosService.showActivity(PROPS, { canStart: true });

    expect(activities.map(({ end }) => end.mock.calls)).toEqual([[], [["immediate"]]]);
  });

  test("reports the push token of an activity that the server started", async () => {
    const listener = jest.fn();
    iosService.subscribeToTokens(listener);
    factory.getInstances.mockReturnValue([createActivity("pushed")]);

    await iosService.showActivity(PROPS, { canStart: false });

    expect(listener).toHaveBeenCalledWith({ updateToken: "pushed-token" });
  });
});

test("Android shows the same content in a silent ongoing notification", async () => {
  await androidService.showActivity(PROPS, { etaText: "" });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: "activeRun",
    content: {
      title: "Eggs · 1/2",
      body: "Corner Market · next for Rosa\nIn the cart: Milk",
      sticky: true,
      sound: false,
    },
    trigger: { channelId: "activeRun" },
  });
});
