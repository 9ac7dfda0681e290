const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

async function copyRulesFile(modConfig) {
  const fileName = `${RESOURCE_NAME}.xml`;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    modConfig.modRequest.projectRoot,
  );
  await fs.cp(path.join(__dirname, fileName), path.join(resourceDirectory, "xml", fileName));
  return modConfig;
}

function referenceRulesFile(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** Excludes all app data from cloud backup on Android 12 and later. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ["android", copyRulesFile]),
    referenceRulesFile,
  );
};
