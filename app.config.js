module.exports = {
  name: "Totealong",
  slug: "totealong",
  scheme: "totealong",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "com.totealong.app" },
  android: { package: "com.totealong.app" },
};
