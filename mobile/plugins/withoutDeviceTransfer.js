const { cp } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES = "data_extraction_rules";

async function copyRules(config) {
  const folder = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  await cp(path.join(__dirname, `${RULES}.xml`), path.join(folder, "xml", `${RULES}.xml`));
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
  return config;
}

// From Android 12, "allowBackup": false stops cloud backups but still lets clients' details be copied to a new phone.
module.exports = function withoutDeviceTransfer(appConfig) {
  return withAndroidManifest(withDangerousMod(appConfig, ["android", copyRules]), nameRules);
};
