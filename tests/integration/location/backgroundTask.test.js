/** Drives the task that services/location.js defines. Only the native modules are replaced. */
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import locationService from "../../../services/location";
import { createServerTransport, waitUntil } from "../../support/devices";
import { reconnectDevice, startRunDevices } from "../../support/runDevices";

jest.mock("react-native", () => ({ Platform: { select: ({ ios }) => ios } }));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
}));
jest.mock("expo-location", () => ({
  GeofencingEventType: { Enter: 1, Exit: 2 },
  GeofencingRegionState: { Unknown: 0, Inside: 1, Outside: 2 },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true, ios: { accuracy: "full" } }),
  getBackgroundPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 39.78317, longitude: -89.65429 } }),
  startGeofencingAsync: jest.fn(),
}));

const { Enter, Exit } = Location.GeofencingEventType;
// A latitude or longitude in the demo town, but not the seconds of a timestamp.
const COORDINATE_PATTERN = /(?<!\d:?)(?:39|-89)\.\d+/g;

let runner, member, runId, sentRequests;

function configureServices(services) {
  services.location = locationService;
  services.system.setState({ isForeground: false });
}

function getRegisteredRegions() {
  return Location.startGeofencingAsync.mock.lastCall?.[1] ?? [];
}

function runGeofenceTask(eventType, region = getRegisteredRegions()[0]) {
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask({ data: { eventType, region }, error: null });
}

beforeEach(async () => {
  jest.clearAllMocks();
  ({ runner, member, runId } = await startRunDevices(["Eggs"]));
  const transport = createServerTransport();
  sentRequests = jest.spyOn(transport, "sendHttpRequest").mock.calls;
  runner.transport = transport;
  await runner.restartApp({ configureServices });
  await waitUntil(() => getRegisteredRegions().length === 2);
});

test.each([0, 1])(
  "entering branch %i of the chain marks the run arrived and shows members the time",
  async (branchIndex) => {
    await runGeofenceTask(Enter, getRegisteredRegions()[branchIndex]);

    await waitUntil(() => member.getEntity("runs", runId).status === "arrived");
    expect(member.getEntity("runs", runId).arrivedAt).toEqual(expect.any(String));
  },
);

test("an event that launches the app is sent before the task resolves", async () => {
  await runner.runtime.flushStorage();
  runner.killApp();

  runner.launchApp({ configureServices });
  await runGeofenceTask(Enter);
  runner.killApp();

  await member.requestSync();
  expect(member.getEntity("runs", runId).status).toBe("arrived");
});

test("an offline arrival is sent after the app is killed and reconnects", async () => {
  runner.setNetwork("offline");
  await runGeofenceTask(Enter);
  runner.killApp();

  await runner.launchApp({ network: "offline" });
  await reconnectDevice(runner);

  await member.requestSync();
  expect(member.getEntity("runs", runId).status).toBe("arrived");
});

test("an Exit with an unknown region state is not a departure", async () => {
  const [region] = getRegisteredRegions();
  await runGeofenceTask(Enter, region);

  await runGeofenceTask(Exit, { ...region, state: Location.GeofencingRegionState.Unknown });

  expect(runner.getEntity("runs", runId)).toMatchObject({ status: "arrived", departedAt: null });
});

test("a task error sends nothing", async () => {
  await runner.requestSync();
  const requestCount = sentRequests.length;
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;

  await executeTask({ data: null, error: { message: "monitoring failed" } });

  expect(sentRequests).toHaveLength(requestCount);
});

describe("after an arrival and a departure", () => {
  async function visitBranch() {
    await runGeofenceTask(Enter);
    await runGeofenceTask(Exit);
    await waitUntil(() => member.getEntity("runs", runId).departedAt);
  }

  test("requests carried only the rounded position, and not the detected branch", async () => {
    await visitBranch();

    const requestText = JSON.stringify(sentRequests);
    expect(requestText.match(COORDINATE_PATTERN)).toEqual(["39.78", "-89.66"]);
    expect(requestText).not.toContain(getRegisteredRegions()[0].identifier);
  });

  test("members received neither a position nor the detected branch", async () => {
    const events = [];
    const { createSocket } = member.transport;
    member.transport.createSocket = (...socketArguments) =>
      createSocket(...socketArguments).onAny((...event) => events.push(event));
    await member.restartApp();
    await waitUntil(() => member.getState().connection.isSocketConnected);

    await visitBranch();
    await waitUntil(() => events.length >= 2);
    await member.requestSync();

    const receivedText = JSON.stringify([events, member.getState().confirmed]);
    expect(receivedText).not.toMatch(COORDINATE_PATTERN);
    expect(receivedText).not.toContain(getRegisteredRegions()[0].identifier);
  });
});
