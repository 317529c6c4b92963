import { screen } from "@testing-library/react-native";

import createFakeStorage from "../../../dev/fakes/storage";
import { DAY_MS } from "../../../utils/dates";
import { buildInboxThread, buildMessage } from "../../support/chat";
import { buildEntry, buildPin } from "../../support/lists";
import { buildFavourite, buildOwnRun, COFFEE_SHOP } from "../../support/locations";
import { buildReceipt, buildReceiptSnapshot } from "../../support/receipts";
import { advanceTime, renderApp } from "../../support/renderApp";
import { buildLiveRun } from "../../support/runs";
import { ELM_STORE } from "../../support/stores";
import { ANA, DAN, ROSA } from "../../support/users";

const RECEIPT = buildReceipt({ runner: DAN, requester: ANA });
const SNAPSHOT = {
  ...buildReceiptSnapshot(RECEIPT),
  runs: [...RECEIPT.runs, buildOwnRun(), buildLiveRun(DAN, { chainName: "Oak Pharmacy" })],
  stores: [ELM_STORE],
  listEntries: [buildEntry("Milk")],
  boardPins: [buildPin("Stamps")],
  favourites: [buildFavourite(ROSA, "Latte", COFFEE_SHOP)],
  threads: [buildInboxThread(buildMessage(1))],
};

/** Launches the app with every permission granted, on a device that issues every kind of token. */
async function launchApp({ storage, responses, pushToken = "push-token" } = {}) {
  const app = await renderApp({
    snapshot: SNAPSHOT,
    storage,
    responses: {
      "GET /stores/branches": { data: { stores: [ELM_STORE] } },
      "PUT /me/device": { status: 204 },
      "PUT /me/live-activity": { status: 204 },
      ...responses,
    },
    configureServices({ location, notifications }) {
      location.setState({ permission: "granted" });
      notifications.setState({ permission: "granted", pushToken });
    },
  });
  app.services.liveActivity.issueTokens({ startToken: "start-token" });
  app.services.liveActivity.issueTokens({ updateToken: "update-token" });
  await advanceTime(5000);
  return app;
}

/** Launches and closes the app, and resolves with what it left in storage. */
async function createWarmStorage() {
  const { services } = await launchApp();
  screen.unmount();
  return createFakeStorage(services.storage.values);
}

function listEndpoints(requests) {
  return requests.map(({ method, url }) => `${method} ${url}`);
}

test("shows the cached Home while the sync is unanswered", async () => {
  const storage = await createWarmStorage();

  await renderApp({ storage, responses: { "GET /sync": () => new Promise(() => {}) } });

  expect(screen.getByText(/Oak Pharmacy/)).toBeOnTheScreen();
});

test("hides the splash screen without waiting for a session", async () => {
  const { services } = await renderApp({ isSignedIn: false });

  expect(services.system.getState().isSplashScreenVisible).toBe(false);
});

test("sends one request", async () => {
  const storage = await createWarmStorage();

  const { requests } = await launchApp({ storage });

  expect(listEndpoints(requests)).toEqual(["GET /sync"]);
});

test("registers a push token that changed since the previous launch", async () => {
  const storage = await createWarmStorage();

  const { requests } = await launchApp({ storage, pushToken: "new-push-token" });

  expect(listEndpoints(requests)).toEqual(["GET /sync", "PUT /me/device"]);
});

test("registers an unchanged push token again after a day", async () => {
  const storage = await createWarmStorage();
  jest.setSystemTime(Date.now() + DAY_MS);

  const { requests } = await launchApp({ storage });

  expect(listEndpoints(requests)).toContain("PUT /me/device");
});
