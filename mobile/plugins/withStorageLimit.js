const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// AsyncStorage on Android stops at 6 MB, which a busy agent's records pass within two years.
module.exports = function withStorageLimit(appConfig, { megabytes }) {
  return withGradleProperties(appConfig, (config) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(config.modResults, "AsyncStorage_db_size_in_MB", String(megabytes));
    return config;
  });
};
