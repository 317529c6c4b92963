const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const DATABASE_SIZE_MEGABYTES = 50;

/** Raises Android's 6 MB AsyncStorage limit, so that a large cache cannot block queue writes. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MEGABYTES),
    );
    return config;
  });
};
