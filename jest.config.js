const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@rnmapbox",
  "@expo",
  "expo",
  "geolib",
  "i18n-js",
  "immer",
  "make-plural",
  "react-redux",
  "standard-navigation",
  "uuid",
];

const sharedOptions = {
  roots: ["<rootDir>/tests"],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
  moduleNameMapper: { "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs" },
};

function createNodeProject(name) {
  return {
    ...sharedOptions,
    displayName: name,
    testMatch: [`<rootDir>/tests/${name}/**/*.test.js`],
  };
}

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/native/**/*.test.js"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/tests/support/setUpNativeModules.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject("unit"),
    createNodeProject("build"),
    createNativeProject("ios"),
    createNativeProject("android"),
    {
      ...createNodeProject("integration"),
      globalSetup: "<rootDir>/tests/support/setUpServer.js",
      globalTeardown: "<rootDir>/tests/support/tearDownServer.js",
    },
  ],
};
