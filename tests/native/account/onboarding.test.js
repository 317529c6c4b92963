import { act, fireEvent, screen } from "@testing-library/react-native";

import { sessionExpired } from "../../../state/session";
import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { ANA, CIRCLE_SNAPSHOT } from "../../support/users";

const NEW_USER = { ...ANA, displayName: "", tourDone: false };
const CODE_SENT = { status: 202, data: {} };

function renderCodeScreen(sessionResponse) {
  return renderApp({
    isSignedIn: false,
    route: ["EmailCode", { email: ANA.email }],
    responses: { "POST /auth/codes": CODE_SENT, "POST /auth/session": sessionResponse },
  });
}

test("starts in the device's language", async () => {
  await renderApp({
    isSignedIn: false,
    configureServices: ({ system }) => system.setState({ languageCode: "es" }),
  });

  expect(getButton("Entrar")).toBeOnTheScreen();
});

test("opens the terms in the language chosen on Welcome", async () => {
  const { user, services } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole("tab", { name: "Español" }));
  await user.press(screen.getByRole("link", { name: "Términos de uso" }));

  expect(services.linking.getState().openedUrls).toEqual([
    "https://api.totealong.example/terms?lang=es",
  ]);
});

test("explains an expired session on Welcome", async () => {
  const { store } = await renderApp();

  await act(async () => store.dispatch(sessionExpired()));

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

test("rejects a malformed email address without a request", async () => {
  const { user, requests } = await renderApp({ isSignedIn: false, route: ["EmailEntry"] });

  await user.paste(screen.getByLabelText("Email"), "ana@example");
  await user.press(getButton("Email me a code"));

  expect(screen.getByRole("alert")).toHaveTextContent(/name@example.com/);
  expect(requests).toEqual([]);
});

test("signs in when a code with a space is pasted", async () => {
  const { getRouteName } = await renderCodeScreen(({ data }) =>
    data.code === "123456" ? { data: { token: "token", user: ANA } } : { status: 400 },
  );

  // `user.paste` would blur the field after the sign-in has unmounted it.
  fireEvent.changeText(screen.getByLabelText("Six-digit code"), "123 456");
  await advanceTime();

  expect(getRouteName()).toBe("Home");
});

test("clears an incorrect code and says why", async () => {
  const { user } = await renderCodeScreen({ status: 400, data: { code: "codeIncorrect" } });

  await user.paste(screen.getByLabelText("Six-digit code"), "123456");

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("keeps the code for Retry after a server error", async () => {
  const { user, requests } = await renderCodeScreen({ status: 503 });
  await user.paste(screen.getByLabelText("Six-digit code"), "123456");

  await user.press(getButton("Retry"));

  expect(requests.map(({ data }) => data.code)).toEqual(["123456", "123456"]);
});

test("sends a new code after the countdown", async () => {
  const { user, requests } = await renderCodeScreen();
  await advanceTime(30_000);

  await user.press(getButton("Send a new code"));

  expect(requests).toMatchObject([{ url: "/auth/codes", data: { email: ANA.email } }]);
});

test("requires a name at sign-up", async () => {
  const { user } = await renderApp({ snapshot: { me: NEW_USER } });

  await user.press(getButton("Continue"));

  expect(screen.getByRole("alert")).toHaveTextContent(/Add your name/);
});

test.each([
  [true, "SignUpPhone"],
  [false, "SignUpTour"],
])("with canVerifyPhone %s, the name step leads to %s", async (canVerifyPhone, expected) => {
  const { user, getRouteName } = await renderApp({
    snapshot: { me: { ...NEW_USER, canVerifyPhone } },
  });

  await user.paste(screen.getByLabelText("Your name"), "Ana");
  await user.press(getButton("Continue"));

  expect(getRouteName()).toBe(expected);
});

test("skipping the phone step leads to the tour", async () => {
  const me = { ...ANA, tourDone: false, canVerifyPhone: true };
  const { user, getRouteName } = await renderApp({ snapshot: { me } });

  await user.press(getButton("Not now"));

  expect(getRouteName()).toBe("SignUpTour");
});

test("the tour names the circle that was joined during sign-up", async () => {
  await renderApp({ snapshot: { ...CIRCLE_SNAPSHOT, me: { ...ANA, tourDone: false } } });

  expect(screen.getByText("You’re in Maple Street")).toBeOnTheScreen();
});

test.each([[["Skip"]], [["Next", "Next", "Next", "Next", "Get started"]]])(
  "the tour leads to Home after %j",
  async (buttonNames) => {
    const { user, getRouteName } = await renderApp({
      snapshot: { me: { ...ANA, tourDone: false } },
    });

    for (const name of buttonNames) {
      await user.press(getButton(name));
    }

    expect(getRouteName()).toBe("Home");
  },
);
