const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";
/** Android 10. Later versions add a photo through MediaStore, without a permission. */
const MAX_SDK_VERSION = "29";

/** expo-media-library prompts for the permission on every version whose manifest declares it. */
module.exports = function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest["uses-permission"].find(
      ({ $: attributes }) => attributes["android:name"] === PERMISSION_NAME,
    );
    permission.$["android:maxSdkVersion"] = MAX_SDK_VERSION;
    permission.$["tools:replace"] = "android:maxSdkVersion";
    return modConfig;
  });
};
