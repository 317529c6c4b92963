const privacyManifests = require("./config/privacyManifest");
const { ios: permissionTexts } = require("./locales/native/en.json");
const { version } = require("./package.json");

const BUNDLE_ID = process.env.APP_BUNDLE_ID || "com.totealong.app";
const LINK_HOST = new URL(process.env.PUBLIC_URL || "https://totealong.example").hostname;
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER || "1";
const BRAND_COLOR = "#14714A";

// Expo's template or a library adds these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_CONTACTS",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

module.exports = {
  name: "Totealong",
  slug: "totealong",
  scheme: "totealong",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/brand/icon.png",
  locales: { en: "./locales/native/en.json", es: "./locales/native/es.json" },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: [`applinks:${LINK_HOST}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts,
    privacyManifests,
  },
  android: {
    package: BUNDLE_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A restored backup would hold the cache and the queue without the session token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: LINK_HOST, pathPrefix: "/invite/" }],
      },
    ],
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    "expo-asset",
    // Below Android 10, expo-image-picker's camera needs WRITE_EXTERNAL_STORAGE.
    ["expo-build-properties", { android: { minSdkVersion: 29 } }],
    "expo-contacts",
    "expo-font",
    "expo-image",
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        // Geofencing needs no foreground service.
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/brand/notification-icon.png", color: BRAND_COLOR, defaultChannel: "nudge" },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: "./assets/brand/splash-icon.png", imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ["expo-status-bar", { style: "light" }],
    "expo-video",
    [
      "expo-widgets",
      {
        bundleIdentifier: `${BUNDLE_ID}.widgets`,
        groupIdentifier: `group.${BUNDLE_ID}`,
        enablePushNotifications: true,
        frequentUpdates: true,
      },
    ],
    "./plugins/withAsyncStorageSize",
  ],
};
