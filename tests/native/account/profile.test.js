import { screen } from "@testing-library/react-native";

import { THEMES } from "../../../config/theme";
import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA } from "../../support/users";

function renderProfile(options) {
  return renderApp({ route: ["MainTabs", { screen: "OwnProfile" }], ...options });
}

function listVisibleTexts() {
  return screen.getAllByText(/\p{L}/u).map(({ children }) => children.join(""));
}

test("shows every label on Home in Spanish after the language is switched in Profile", async () => {
  const { user } = await renderApp();
  const englishTexts = listVisibleTexts().filter((text) => text !== "Totealong");

  await user.press(screen.getByRole("tab", { name: "Profile" }));
  await user.press(screen.getByRole("tab", { name: "Español" }));
  await user.press(screen.getByRole("tab", { name: "Inicio" }));

  expect(listVisibleTexts().filter((text) => englishTexts.includes(text))).toEqual([]);
});

test("switches to the dark appearance", async () => {
  const { user } = await renderProfile();

  await user.press(screen.getByRole("tab", { name: "Dark" }));

  expect(screen.getByText("Appearance")).toHaveStyle({ color: THEMES.dark.colors.text });
});

test("shows a name that was edited offline", async () => {
  const { user } = await renderProfile({ isOnline: false });
  await user.press(getButton(/Ana Torres/));

  await user.paste(screen.getByLabelText("Your name"), "Ana Lee");
  await user.press(getButton("Save"));

  expect(getButton(/Ana Lee/)).toBeOnTheScreen();
});

test("names the limit for a name of 41 characters", async () => {
  const { user } = await renderApp({ route: ["ProfileDetails"] });

  await user.paste(screen.getByLabelText("Your name"), "a".repeat(41));
  await user.press(getButton("Save"));

  expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 40 characters or fewer.");
});

test("asks before Back discards an edit", async () => {
  const { user } = await renderApp({ route: ["ProfileDetails"] });

  await user.paste(screen.getByLabelText("Your name"), "Ana Lee");
  await user.press(getButton("Back"));

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("saves payment handles in their canonical form", async () => {
  const { user, getQueuedMutations } = await renderApp({ route: ["PaymentHandles"] });

  await user.paste(screen.getByLabelText("Venmo username"), "https://venmo.com/u/ana-t");
  await user.paste(screen.getByLabelText("Zelle email or mobile number"), "(415) 555-0134");
  await user.press(getButton("Save"));

  expect(getQueuedMutations()).toEqual([
    { type: "account/updateProfile", payload: { venmoHandle: "ana-t", zelleHandle: "4155550134" } },
  ]);
});

test("saves a cleared handle as null", async () => {
  const { user, getQueuedMutations } = await renderApp({
    snapshot: { me: { ...ANA, venmoHandle: "ana-t" } },
    route: ["PaymentHandles"],
  });

  await user.clear(screen.getByLabelText("Venmo username"));
  await user.press(getButton("Save"));

  expect(getQueuedMutations()[0].payload).toEqual({ venmoHandle: null });
});

test("warns about unsent changes before signing out", async () => {
  const { user } = await renderProfile({ isOnline: false });
  await user.press(screen.getByRole("tab", { name: "English" }));

  await user.press(getButton("Sign out"));

  expect(screen.getByText(/1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

test("offers no phone number when the server has no SMS gateway", async () => {
  await renderProfile({ snapshot: { me: { ...ANA, canVerifyPhone: false } } });

  expect(screen.queryByText("Phone number")).not.toBeOnTheScreen();
});

test("returns to Profile after the tour is replayed", async () => {
  const { user, getRouteName } = await renderProfile();

  await user.press(screen.getByText("Replay the tour"));
  await user.press(getButton("Skip"));

  expect(getRouteName()).toBe("OwnProfile");
});

test("shares the account export as a file", async () => {
  const accountExport = { profile: ANA, records: {} };
  const { user, services } = await renderProfile({
    responses: { "GET /me/export": { data: accountExport } },
  });

  await user.press(getButton(/Export my data/));

  expect(JSON.parse(services.fileSharing.getState().sharedFile.content)).toEqual(accountExport);
});

describe("account deletion", () => {
  async function confirmDeletion(options) {
    const app = await renderApp({ route: ["AccountDeletion"], ...options });
    await app.user.press(getButton("Delete my account"));
    await app.user.press(getButton("Delete for good"));
    await advanceTime();
    return app;
  }

  test("returns to Welcome", async () => {
    const { getRouteName } = await confirmDeletion({
      responses: { "DELETE /me": { status: 204 } },
    });

    expect(getRouteName()).toBe("Welcome");
  });

  test("says that it needs a connection", async () => {
    await confirmDeletion({ isOnline: false });

    expect(screen.getByText(/You need a connection for this/)).toBeOnTheScreen();
  });
});
