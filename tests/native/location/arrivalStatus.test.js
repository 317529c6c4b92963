import { act, screen } from "@testing-library/react-native";

import { TOWN_CENTER } from "../../../dev/fakes/location";
import { getButton, pressButton } from "../../support/interactions";
import { advanceTime } from "../../support/renderApp";
import { renderRun } from "../../support/shopping";
import { ELM_STORE } from "../../support/stores";

const AUTOMATIC_MESSAGE = "We’ll tell your circle when you get to Corner Market.";

function renderRunWithLocation(locationState, run) {
  return renderRun({
    run: { status: "live", storeId: ELM_STORE.id, ...run },
    snapshot: { stores: [ELM_STORE] },
    configureServices: ({ location }) => location.setState(locationState),
  });
}

async function declineBackgroundLocation() {
  const app = await renderRunWithLocation({ promptResult: "foregroundOnly" });
  await pressButton("Turn on");
  await pressButton("Continue");
  return app;
}

async function arriveAtUnlistedStore(locationState) {
  const app = await renderRunWithLocation(locationState, {
    chainName: "La Esquina",
    storeId: null,
  });
  await pressButton("I’ve arrived");
  return app;
}

test("explains the use of location before asking for permission", async () => {
  const { services } = await renderRunWithLocation();

  await pressButton("Turn on");

  expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(services.location.getState().permission).toBe("undetermined");
});

test("granting permission makes arrival automatic", async () => {
  await renderRunWithLocation();

  await pressButton("Turn on");
  await pressButton("Continue");

  expect(screen.getByText(AUTOMATIC_MESSAGE)).toBeOnTheScreen();
});

test.each([
  ["denied", /Location is off for Totealong/],
  ["servicesOff", /Location is off on this phone/],
  ["approximate", /Approximate location/],
])("says why arrival is manual with permission status %s", async (permission, expectedReason) => {
  await renderRunWithLocation({ permission });

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(getButton("I’ve arrived")).toBeEnabled();
});

test("offers automatic arrival when only foreground location has been requested", async () => {
  await renderRunWithLocation({ permission: "foregroundOnly" });

  expect(getButton("Turn on")).toBeOnTheScreen();
});

test("says why arrival is manual after background location is declined", async () => {
  await declineBackgroundLocation();

  expect(screen.getByText(/only works while the app is open/)).toBeOnTheScreen();
});

test("offers Settings instead of a second background prompt", async () => {
  await declineBackgroundLocation();

  await pressButton("Change");

  expect(getButton("Open Settings")).toBeOnTheScreen();
});

test("opens Settings when the system no longer asks", async () => {
  const { services } = await renderRunWithLocation({ permission: "denied" });
  const openSettings = jest.spyOn(services.linking, "openSettings");

  await pressButton("Change");
  await pressButton("Open Settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("reads a permission granted in Settings on return", async () => {
  const { services } = await renderRunWithLocation({ permission: "denied" });
  await act(async () => services.system.setState({ isForeground: false }));

  services.location.setState({ permission: "granted" });
  await act(async () => services.system.setState({ isForeground: true }));

  expect(screen.getByText(AUTOMATIC_MESSAGE)).toBeOnTheScreen();
});

test("prompts in the app when the runner leaves with it open", async () => {
  const { services } = await renderRunWithLocation(
    { permission: "granted", position: ELM_STORE },
    { status: "shopping" },
  );
  await act(async () => services.system.setState({ network: "offline" }));

  await act(() => services.location.moveDevice(TOWN_CENTER));
  await advanceTime();

  expect(screen.getByRole("heading", { name: "Done at Corner Market?" })).toBeOnTheScreen();
});

test("remembers the position of an unlisted store after a manual arrival", async () => {
  const { services } = await arriveAtUnlistedStore({ permission: "granted" });

  await pressButton("Remember");

  expect(services.location.getState().regions).toMatchObject([TOWN_CENTER]);
});

test("forgets a remembered position", async () => {
  const { services } = await arriveAtUnlistedStore({ permission: "granted" });
  await pressButton("Remember");

  await pressButton("Forget");

  expect(services.location.getState().regions).toEqual([]);
});

test("does not remember an approximate position", async () => {
  await arriveAtUnlistedStore({ promptResult: "approximate" });

  await pressButton("Remember");

  expect(screen.getByText(/needs precise location/)).toBeOnTheScreen();
});

test("does not offer to remember a known branch", async () => {
  await renderRunWithLocation({ permission: "granted" });

  await pressButton("I’ve arrived");

  expect(screen.queryByRole("button", { name: "Remember" })).not.toBeOnTheScreen();
});
