import { act, screen } from "@testing-library/react-native";

import navigationRef from "../../../navigation/navigationRef";
import { LIVE_RUN, renderGoLive } from "../../support/goLive";
import { doubleTapButton, fillField, pressButton, pressControl } from "../../support/interactions";
import { advanceTime } from "../../support/renderApp";
import { ELM_STORE } from "../../support/stores";
import { CIRCLE } from "../../support/users";

const FAMILY = { ...CIRCLE, id: "family", name: "Family" };

test("goes live with a nearby store and the only circle", async () => {
  const { getPayloads } = await renderGoLive();

  await pressControl("radio", /12 Elm St/);
  await pressButton("Tell Maple Street");

  expect(getPayloads("runs/create")).toEqual([
    {
      id: expect.any(String),
      chainName: "Corner Market",
      storeId: ELM_STORE.id,
      circleIds: [CIRCLE.id],
      etaMinutes: 10,
    },
  ]);
});

test("replaces the form with the run", async () => {
  await renderGoLive({ params: { storeName: "Costco" } });

  await pressButton("Tell Maple Street");

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(["MainTabs", "Run"]);
});

test("creates one run on a double tap", async () => {
  const { getPayloads } = await renderGoLive({ params: { storeName: "Costco" } });

  await doubleTapButton("Tell Maple Street");

  expect(getPayloads("runs/create")).toHaveLength(1);
});

test("defaults the ETA from the store's distance", async () => {
  await renderGoLive();

  await pressControl("radio", /Valley Wholesale/);

  expect(screen.getByRole("radio", { name: "20 min" })).toBeChecked();
});

test("keeps a chosen ETA when the store changes", async () => {
  await renderGoLive();

  await pressControl("radio", "5 min");
  await pressControl("radio", /Valley Wholesale/);

  expect(screen.getByRole("radio", { name: "5 min" })).toBeChecked();
});

test("names the range when a typed ETA is outside it", async () => {
  await renderGoLive({ params: { storeName: "Costco" } });

  await pressControl("radio", "Other");
  await fillField("Minutes", "240");
  await pressButton("Tell Maple Street");

  expect(screen.getByText("Enter whole minutes, from 5 to 180.")).toBeOnTheScreen();
});

test("asks for a store when none is chosen", async () => {
  await renderGoLive();

  await pressButton("Tell Maple Street");

  expect(screen.getByText("Choose a store first.")).toBeOnTheScreen();
});

describe("reopened offline after a run", () => {
  beforeEach(async () => {
    const { services } = await renderGoLive({
      snapshot: { circles: [CIRCLE, FAMILY] },
    });
    await pressControl("radio", /Valley Wholesale/);
    await pressControl("checkbox", /Family/);
    await pressButton("Tell Family");
    await act(async () => {
      services.system.setState({ network: "offline" });
      navigationRef.navigate("GoLive");
    });
    await advanceTime();
  });

  test("offers the recent store", () => {
    expect(screen.getByRole("radio", { name: /Valley Wholesale.*Recent/ })).toBeOnTheScreen();
  });

  test("checks the last circles", () => {
    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(/Family/);
  });
});

test("opens on Schedule during the user's own run", async () => {
  await renderGoLive({ snapshot: { runs: [LIVE_RUN] } });

  expect(screen.getByRole("tab", { name: "Schedule" })).toBeSelected();
});

test("sends a user without circles to create one", async () => {
  const { getRouteName } = await renderGoLive({ snapshot: { circles: [] } });

  await pressButton("Start a circle");

  expect(getRouteName()).toBe("CircleCreation");
});
