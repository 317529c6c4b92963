import { screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, CIRCLE_SNAPSHOT, ROSA } from "../../support/users";

const INVITATION = { id: "household", inviterId: ROSA.id, inviteeId: ANA.id, status: "pending" };

function renderHousehold(households, options) {
  return renderApp({
    snapshot: { ...CIRCLE_SNAPSHOT, households },
    route: ["Household"],
    ...options,
  });
}

test("invites a friend", async () => {
  const { user, requests } = await renderHousehold([]);

  await user.press(getButton("Invite Rosa García"));

  expect(requests.at(-1)).toMatchObject({ url: "/households", data: { inviteeId: ROSA.id } });
});

test("says that inviting needs a connection", async () => {
  const { user } = await renderHousehold([], { isOnline: false });

  await user.press(getButton("Invite Rosa García"));

  expect(await screen.findByText(/You need a connection/)).toBeOnTheScreen();
});

test.each(["Home", "MyList"])("accepts an invitation from the banner on %s", async (tabName) => {
  const route = ["MainTabs", { screen: tabName }];
  const { user, requests } = await renderHousehold([INVITATION], { route });

  await user.press(getButton("View"));
  await user.press(getButton("Share our list"));

  expect(requests.at(-1).url).toBe("/households/household/accept");
});

test("stops sharing after a confirmation", async () => {
  const { user, requests } = await renderHousehold([{ ...INVITATION, status: "active" }]);
  await user.press(getButton("Stop sharing"));
  await advanceTime();

  await user.press(getButton("Yes, stop sharing"));

  expect(requests.at(-1)).toMatchObject({ method: "DELETE", url: "/households/household" });
});

test("leads a user without friends to Circles", async () => {
  const { user, getRouteName } = await renderApp({ route: ["Household"] });

  await user.press(getButton("Go to Circles"));

  expect(getRouteName()).toBe("Circles");
});
