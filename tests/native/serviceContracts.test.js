import { configure as configureNetInfo } from "@react-native-community/netinfo";

import createFakeServices from "../../dev/fakes";
import fakeViews from "../../dev/fakes/views";
import deviceServices from "../../services";

// Without a device, these packages throw or warn at import.
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("@rnmapbox/maps", () => ({}));
jest.mock("axios", () => ({ getAdapter: () => jest.fn() }));
jest.mock("expo-contacts", () => ({ ContactField: {} }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-video", () => ({}));
jest.mock("expo-widgets", () => ({ createLiveActivity: () => ({}) }));

const fakeServices = createFakeServices({ transport: deviceServices.transport });

function getMemberTypes(service) {
  return Object.fromEntries(Object.entries(service).map(([name, value]) => [name, typeof value]));
}

test("every service has a fake", () => {
  const fakeNames = Object.keys({ ...fakeServices, ...fakeViews });

  expect(fakeNames.sort()).toEqual(Object.keys(deviceServices).sort());
});

test.each(Object.keys(fakeServices).filter((name) => name !== "storage"))(
  "the %s fake has every member of its adapter",
  (name) => {
    expect(getMemberTypes(fakeServices[name])).toMatchObject(getMemberTypes(deviceServices[name]));
  },
);

test("NetInfo's third-party reachability check is disabled", () => {
  const [{ reachabilityShouldRun }] = configureNetInfo.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
