/** Evaluates the layout in the JavaScript runtime that expo-widgets builds for the widget target. */
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import vm from "node:vm";

import layoutSource from "../../services/liveActivity/RunActivity";
import { buildLiveActivityProps } from "../../utils/liveActivityProps";
import { OFFLINE_EXPO_ENVIRONMENT } from "../support/expoEnvironment";
import { ANA, DAN, ROSA } from "../support/users";

// The widget runtime supplies these as globals; the modules themselves need native code.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

const WIDGETS_DIRECTORY = path.dirname(require.resolve("expo-widgets/package.json"));
const BUDDY_URI = "file:///widgets/fox.png";
const STARTED_AT = "2027-01-08T17:00:00Z";
const RUN = {
  runnerId: ANA.id,
  chainName: "Corner Market",
  status: "shopping",
  startedAt: STARTED_AT,
  etaMinutes: 10,
};
const REQUESTS = [
  { id: "rosa", requesterId: ROSA.id, status: "open", addedItemCount: 2, seenItemCount: 2 },
  { id: "dan", requesterId: DAN.id, status: "open", addedItemCount: 2, seenItemCount: 0 },
];
const ITEMS = [
  { requestId: "rosa", text: "Eggs", checked: true },
  { requestId: "rosa", text: "3 avocados" },
  { requestId: "dan", text: "Tea" },
  { requestId: "dan", text: "Jam" },
];

let widgetRuntime;

beforeAll(() => {
  execFileSync(process.execPath, [path.join(WIDGETS_DIRECTORY, "scripts/build-bundle.mjs")], {
    env: OFFLINE_EXPO_ENVIRONMENT,
    stdio: "pipe",
  });
  const bundlePath = path.join(WIDGETS_DIRECTORY, "bundle/build/ExpoWidgets.bundle");
  widgetRuntime = vm.createContext({});
  vm.runInContext(fs.readFileSync(bundlePath, "utf8"), widgetRuntime);
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, widgetRuntime);
});

function buildProps({ run = RUN, requests = REQUESTS, items = ITEMS } = {}) {
  const usersById = { [ROSA.id]: ROSA, [DAN.id]: DAN };
  const props = buildLiveActivityProps({ run, requests, items, usersById, language: "en" });
  return { ...props, buddyUri: BUDDY_URI };
}

function renderLayout(props = buildProps(), environment = {}) {
  return widgetRuntime.__expoWidgetRender(props, environment);
}

/** Lists the values of `propName` in the tree of `node`, depth first. */
function listPropValues(node, propName) {
  const children = [node.props.children].flat().filter(Boolean);
  const ownValues = node.props[propName] === undefined ? [] : [node.props[propName]];
  return [...ownValues, ...children.flatMap((child) => listPropValues(child, propName))];
}

test("the Lock Screen shows the store, next item, count, cart and new requests", () => {
  expect(listPropValues(renderLayout().banner, "text")).toEqual([
    "Corner Market · next for Rosa",
    "3 avocados",
    "1/4",
    "In the cart: Eggs",
    "New: Dan added 2 items",
  ]);
});

test("the expanded island shows the same text as the Lock Screen", () => {
  const { banner, expandedCenter, expandedTrailing, expandedBottom } = renderLayout();

  const regions = [expandedCenter, expandedTrailing, expandedBottom];

  expect(regions.flatMap((region) => listPropValues(region, "text"))).toEqual(
    listPropValues(banner, "text"),
  );
});

test.each(["banner", "compactLeading", "minimal", "expandedLeading"])(
  "%s shows the buddy",
  (name) => {
    expect(listPropValues(renderLayout()[name], "uiImage")).toEqual([BUDDY_URI]);
  },
);

test("the progress bar shows the share of checked items", () => {
  expect(listPropValues(renderLayout().banner, "value")).toEqual([0.25]);
});

test("the compact island counts down to the ETA on the way", () => {
  const { compactTrailing } = renderLayout(buildProps({ run: { ...RUN, status: "live" } }));

  expect(listPropValues(compactTrailing, "timerInterval")).toEqual([
    { lower: Date.parse(STARTED_AT), upper: Date.parse("2027-01-08T17:10:00Z") },
  ]);
});

test("the count replaces a countdown that has ended", () => {
  const props = buildProps({ run: { ...RUN, status: "live" } });

  const { compactTrailing } = renderLayout(props, { isStale: true });

  expect(listPropValues(compactTrailing, "text")).toEqual(["1/4"]);
});

test("a run without lists has no empty lines", () => {
  const { banner } = renderLayout(buildProps({ requests: [], items: [] }));

  expect(listPropValues(banner, "text")).toEqual(["Corner Market", "No lists yet"]);
});

test("the layout reads exactly the props that the app and the server build", () => {
  const props = buildProps({ run: { ...RUN, status: "live" } });
  const readNames = new Set();
  const recordingProps = new Proxy(props, {
    get(target, name) {
      readNames.add(name);
      return target[name];
    },
  });

  renderLayout(recordingProps, { isStale: false });
  renderLayout(recordingProps, { isStale: true });

  expect(readNames).toEqual(new Set(Object.keys(props)));
});

test("the state stays under 4 KB with 300 long items", () => {
  const items = Array.from({ length: 300 }, (_, index) => ({
    requestId: "rosa",
    text: "🥑".repeat(120),
    checked: index > 0,
  }));

  const props = buildProps({ run: { ...RUN, chainName: "🥑".repeat(80) }, items });

  const contentState = { name: "RunActivity", props: JSON.stringify(props) };
  expect(Buffer.byteLength(JSON.stringify(contentState))).toBeLessThan(4096);
});
