/** Generates the native projects in a temporary directory. This needs neither native SDK. */
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

import englishTexts from "../../locales/native/en.json";
import spanishTexts from "../../locales/native/es.json";
import packageJson from "../../package.json";
import { OFFLINE_EXPO_ENVIRONMENT } from "../support/expoEnvironment";

const PREBUILD_INPUTS = ["app.config.js", "assets", "config", "locales", "package.json", "plugins"];
const MANIFEST_PATH = "src/main/AndroidManifest.xml";
const { readAndroidManifestAsync, getMainActivityOrThrow } = AndroidConfig.Manifest;

let projectDirectory;

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "totealong-prebuild-"));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...OFFLINE_EXPO_ENVIRONMENT, APP_BUNDLE_ID: "", PUBLIC_URL: "https://links.example" },
    stdio: "pipe",
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

function readOutput(filePath) {
  return fs.readFileSync(path.join(projectDirectory, filePath), "utf8");
}

function readPlist(filePath) {
  return plist.parse(readOutput(`ios/${filePath}`));
}

function readAppManifest() {
  return readAndroidManifestAsync(path.join(projectDirectory, "android/app", MANIFEST_PATH));
}

describe("iOS", () => {
  test("has a widget target that hosts the Live Activity", () => {
    expect(readOutput("ios/Totealong.xcodeproj/project.pbxproj")).toContain(
      "com.totealong.app.widgets",
    );
    expect(readOutput("ios/ExpoWidgetsTarget/index.swift")).toContain("WidgetLiveActivity()");
  });

  test("enables Live Activities and their push tokens", () => {
    expect(readPlist("Totealong/Info.plist")).toMatchObject({
      NSSupportsLiveActivities: true,
      ExpoWidgets_EnablePushNotifications: true,
    });
  });

  test("is entitled to pushes, invite links and the app group", () => {
    expect(readPlist("Totealong/Totealong.entitlements")).toEqual({
      "aps-environment": "development",
      "com.apple.developer.associated-domains": ["applinks:links.example"],
      "com.apple.security.application-groups": ["group.com.totealong.app"],
    });
  });

  test("shares the app group with the widget target", () => {
    expect(readPlist("ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements")).toEqual({
      "com.apple.security.application-groups": ["group.com.totealong.app"],
    });
  });

  test("has the background modes of expo-task-manager and geofencing only", () => {
    expect(readPlist("Totealong/Info.plist").UIBackgroundModes.sort()).toEqual([
      "fetch",
      "location",
    ]);
  });

  test("declares only the permissions that have a text of the app's own", () => {
    // expo-dev-client adds the local network text, and strips it from release builds.
    const { NSLocalNetworkUsageDescription: _text, ...infoPlist } =
      readPlist("Totealong/Info.plist");

    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(entries)).toEqual(englishTexts.ios);
  });

  test.each([
    ["en", englishTexts],
    ["es", spanishTexts],
  ])("has every permission text in %s", (language, texts) => {
    const strings = readOutput(`ios/Totealong/Supporting/${language}.lproj/InfoPlist.strings`);

    for (const key of Object.keys(englishTexts.ios)) {
      expect(strings).toContain(`${key} = "${texts.ios[key]}";`);
    }
  });

  test("has a privacy manifest that declares no tracking", () => {
    expect(readPlist("Totealong/PrivacyInfo.xcprivacy").NSPrivacyTracking).toBe(false);
  });
});

describe("Android", () => {
  test("keeps only the permissions that the app uses, its libraries' included", async () => {
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map((name) => path.join("node_modules", name, "android", MANIFEST_PATH))
      .filter((filePath) => fs.existsSync(filePath))
      .map((filePath) => readAndroidManifestAsync(filePath));
    const manifests = await Promise.all([readAppManifest(), ...libraryManifests]);
    const declarations = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);

    const permissions = new Set(declarations.map(({ $ }) => $["android:name"]));
    declarations
      .filter(({ $ }) => $["tools:node"] === "remove")
      .forEach(({ $ }) => permissions.delete($["android:name"]));

    expect([...permissions].sort()).toEqual([
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.READ_CONTACTS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  test("verifies links to /invite/ on the server's host", async () => {
    const filters = getMainActivityOrThrow(await readAppManifest())["intent-filter"];

    expect(filters.find(({ $ }) => $?.["android:autoVerify"]).data[0].$).toEqual({
      "android:scheme": "https",
      "android:host": "links.example",
      "android:pathPrefix": "/invite/",
    });
  });

  test("raises the AsyncStorage size limit", () => {
    expect(readOutput("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=50");
  });
});
