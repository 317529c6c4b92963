import { act, screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { CIRCLE_SNAPSHOT } from "../../support/users";

const PROMPT_TITLE = "Hear about runs in time";

function renderWithPermission(permission, snapshot) {
  return renderApp({
    snapshot,
    configureServices: ({ notifications }) => notifications.setState({ permission }),
  });
}

test("a user without friends is not asked", async () => {
  const { services } = await renderWithPermission("undetermined");

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  expect(services.notifications.getState().permission).toBe("undetermined");
});

test("a user with friends gets an explanation before the system prompt", async () => {
  const { user, services } = await renderWithPermission("undetermined", CIRCLE_SNAPSHOT);

  await user.press(getButton("Turn on notifications"));

  expect(services.notifications.getState().permission).toBe("granted");
});

test("after Not now, the Home banner can still ask", async () => {
  const { user, services } = await renderWithPermission("undetermined", CIRCLE_SNAPSHOT);
  await user.press(getButton("Not now"));
  await advanceTime();

  await user.press(getButton("Turn on"));

  expect(services.notifications.getState().permission).toBe("granted");
});

test("the Home banner opens Settings when notifications are denied", async () => {
  const { user, services } = await renderWithPermission("denied");

  await user.press(getButton("Turn on"));

  expect(services.linking.getState().openedUrls).toEqual(["app-settings:"]);
});

test("the Home banner disappears on returning from Settings with permission", async () => {
  const { services } = await renderWithPermission("denied");

  await act(async () => {
    services.system.setState({ isForeground: false });
    services.notifications.setState({ permission: "granted" });
    services.system.setState({ isForeground: true });
  });

  expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
});
