const { withXcodeProject } = require("expo/config-plugins");

// Unless it writes a source map, Hermes keeps over 1 MB of line numbers in the bundle. Android builds always write one.
module.exports = function withIosSourceMap(appConfig) {
  return withXcodeProject(appConfig, (config) => {
    config.modResults.addBuildProperty("SOURCEMAP_FILE", '"$(PROJECT_DIR)/main.jsbundle.map"', "Release");
    return config;
  });
};
