import { screen } from "@testing-library/react-native";

import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, CIRCLE, CIRCLE_SNAPSHOT, DAN, ROSA } from "../../support/users";

const CIRCLE_PATH = `/circles/${CIRCLE.id}`;
const MEMBER_SNAPSHOT = { ...CIRCLE_SNAPSHOT, circles: [{ ...CIRCLE, ownerId: DAN.id }] };

function renderCircleRoute(routeName, options) {
  return renderApp({
    snapshot: CIRCLE_SNAPSHOT,
    route: [routeName, { circleId: CIRCLE.id, tab: "members" }],
    ...options,
  });
}

describe("creating a circle", () => {
  async function submitCircleName(name) {
    const app = await renderApp({ route: ["CircleCreation"] });
    await app.user.paste(screen.getByLabelText("Circle name"), name);
    await app.user.press(getButton("Create circle"));
    return app;
  }

  test("queues the trimmed name", async () => {
    const { getQueuedMutations } = await submitCircleName(" Book club ");

    expect(getQueuedMutations()).toMatchObject([
      { type: "circles/create", payload: { name: "Book club" } },
    ]);
  });

  test("continues to inviting", async () => {
    const { getRouteName } = await submitCircleName("Book club");

    expect(getRouteName()).toBe("CircleInvite");
  });

  test.each([
    ["  ", "Give your circle a name."],
    ["\u200b \u2060", "Give your circle a name."],
    ["x".repeat(41), "Keep it to 40 characters or fewer."],
  ])("rejects the name %j", async (name, expectedError) => {
    const { getQueuedMutations } = await submitCircleName(name);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
    expect(getQueuedMutations()).toEqual([]);
  });
});

describe("the members tab", () => {
  async function removeRosa(options) {
    const app = await renderCircleRoute("Circle", options);
    await app.user.press(getButton("Remove Rosa García"));
    await app.user.press(getButton("Remove"));
    return app;
  }

  test("removes a member after confirmation", async () => {
    const { requests } = await removeRosa();

    expect(requests).toContainEqual({ method: "DELETE", url: `${CIRCLE_PATH}/members/${ROSA.id}` });
  });

  test("says that removal needs a connection", async () => {
    await removeRosa({ isOnline: false });

    expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();
  });

  test("offers a member neither removal nor inviting", async () => {
    await renderCircleRoute("Circle", { snapshot: MEMBER_SNAPSHOT });

    expect(screen.getByText(/Dan can invite them/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Remove|Invite people/ })).not.toBeOnTheScreen();
  });

  test("explains a circle that is no longer available", async () => {
    await renderCircleRoute("Circle", { snapshot: {} });

    expect(screen.getByText("You’re no longer in this circle")).toBeOnTheScreen();
  });
});

describe("circle settings", () => {
  test("mutes the circle offline", async () => {
    const { user } = await renderCircleRoute("CircleSettings", { isOnline: false });

    await user.press(screen.getByRole("switch", { name: "Mute this circle" }));

    expect(screen.getByRole("switch", { name: "Mute this circle" })).toBeChecked();
  });

  test("renames the circle", async () => {
    const { user, getQueuedMutations } = await renderCircleRoute("CircleSettings");

    await user.press(getButton(/Rename circle/));
    await user.paste(screen.getByLabelText("Circle name"), "Elm Street");
    await user.press(getButton("Save"));

    expect(getQueuedMutations()).toEqual([
      { type: "circles/rename", payload: { id: CIRCLE.id, name: "Elm Street" } },
    ]);
  });

  test("shows a leaving owner their successor", async () => {
    const { user } = await renderCircleRoute("CircleSettings");

    await user.press(getButton("Leave circle"));

    expect(screen.getByText(/Rosa has been here longest/)).toBeOnTheScreen();
  });

  test.each([
    ["Leave circle", "Leave", `${CIRCLE_PATH}/members/${ANA.id}`],
    ["Delete circle", "Delete for everyone", CIRCLE_PATH],
  ])("%s returns to the circle list", async (rowName, confirmName, path) => {
    const { user, getRouteName } = await renderCircleRoute("CircleSettings", {
      responses: { [`DELETE ${path}`]: { status: 204 } },
    });

    await user.press(getButton(rowName));
    await user.press(getButton(confirmName));
    await advanceTime();

    expect(getRouteName()).toBe("Circles");
  });

  test("transfers the circle to the chosen member", async () => {
    const { user, requests } = await renderCircleRoute("OwnerTransfer");

    await user.press(getButton("Dan Kim"));
    await user.press(getButton("Make owner"));

    expect(requests).toContainEqual({
      method: "PUT",
      url: `${CIRCLE_PATH}/owner`,
      data: { userId: DAN.id },
    });
  });
});
