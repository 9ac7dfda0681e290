import type { ExpoConfig } from "expo/config";

const APP_NAME = "Oftmet";
const APPLICATION_ID = "app.oftmet.journal";

const { APP_STORE_ID, GOOGLE_MAPS_API_KEY } = process.env;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: "oftmet",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appStoreUrl: APP_STORE_ID
      ? `https://apps.apple.com/app/id${APP_STORE_ID}`
      : `https://apps.apple.com/search?term=${APP_NAME}`,
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  extra: { hasGoogleMapsApiKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { microphonePermission: false }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-media-library", { granularPermissions: [], isAccessMediaLocationEnabled: true }],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
