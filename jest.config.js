const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@rnmapbox",
  "@expo",
  "expo",
  "immer",
  "react-redux",
  "standard-navigation",
  "uuid",
];

const sharedOptions = {
  roots: ["<rootDir>/tests"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/failOnConsoleOutput.js"],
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
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      "<rootDir>/tests/support/setUpNativeModules.js",
    ],
  };
}

module.exports = {
  // With an empty cache, a worker's first test also transforms the modules that it loads.
  testTimeout: 180_000,
  // On two cores Jest would otherwise run every file in one process, whose heap grows with each.
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1GB",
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
