import { act, screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { COFFEE_SHOP, buildFavourite } from "../../support/locations";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, CIRCLE_SNAPSHOT, ROSA } from "../../support/users";

const PROFILE_ROUTE = ["MainTabs", { screen: "OwnProfile" }];

const grantPermission = ({ location }) => location.setState({ permission: "granted" });
const getNudgeSwitch = () => screen.getByRole("switch", { name: "Nudges near favourites" });

test.each([
  ["Surprise Rosa", "Surprise", ROSA],
  ["Tell my circle", "GoLive", ANA],
])("the nudge's %s button opens %s", async (buttonName, expectedRouteName, favouriteOwner) => {
  const favourites = [buildFavourite(favouriteOwner, "Chai", COFFEE_SHOP)];
  const { services, user, getRouteName } = await renderApp({
    snapshot: { ...CIRCLE_SNAPSHOT, favourites },
    configureServices: grantPermission,
  });
  await act(() => services.location.moveDevice(COFFEE_SHOP));
  await advanceTime();

  await user.press(getButton(buttonName));
  await advanceTime();

  expect(getRouteName()).toBe(expectedRouteName);
});

test("the switch turns nudges off", async () => {
  const { user } = await renderApp({ route: PROFILE_ROUTE, configureServices: grantPermission });

  await user.press(getNudgeSwitch());

  expect(getNudgeSwitch()).not.toBeChecked();
});

test("the switch turns on once permission is granted", async () => {
  const { user } = await renderApp({ route: PROFILE_ROUTE });
  await user.press(getNudgeSwitch());
  await advanceTime();

  await user.press(getButton("Continue"));
  await advanceTime();

  expect(getNudgeSwitch()).toBeChecked();
});
