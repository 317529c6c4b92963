import * as Notifications from "expo-notifications";

import service from "../../../services/notifications";

jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await service.getPermission()).toBe(expectedStatus);
});

test.each([
  ["a push", { trigger: { type: "push" }, content: {} }, false],
  ["the ongoing notification", { trigger: { type: "channel" }, content: { sticky: true } }, false],
  ["a local notification", { trigger: null, content: {} }, true],
])(
  "decides whether %s gets a system banner in the foreground",
  async (_name, request, expected) => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect((await handleNotification({ request })).shouldShowBanner).toBe(expected);
  },
);

test("reports the tap that launched the app", () => {
  const data = { topic: "runLive" };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  service.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
});
