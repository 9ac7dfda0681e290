import type { ExpoConfig } from "expo/config";
import englishStrings from "./locales/en.json";

const APP_NAME = "Oftmet";
const APPLICATION_ID = "app.oftmet.journal";
const BASE_COLORS = { light: "#fdfaf4", dark: "#141312" };

const { APP_STORE_ID, GOOGLE_MAPS_API_KEY } = process.env;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: "oftmet",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  backgroundColor: BASE_COLORS.light,
  // Every Chinese locale gets the Simplified strings, as it does inside the app.
  locales: {
    en: "./locales/en.json",
    "zh-Hans": "./locales/zh.json",
    "zh-Hant": "./locales/zh.json",
  },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appStoreUrl: APP_STORE_ID
      ? `https://apps.apple.com/app/id${APP_STORE_ID}`
      : `https://apps.apple.com/search?term=${APP_NAME}`,
    // Photo library read access is never requested. App Store Connect still requires its purpose
    // string (ITMS-90683), because the picker and the media library link PhotoKit.
    infoPlist: { ...englishStrings.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: "./assets/adaptive-background.png",
      foregroundImage: "./assets/adaptive-foreground.png",
      monochromeImage: "./assets/adaptive-monochrome.png",
    },
    // The template and the libraries' own manifests declare these, and the app uses none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  extra: { hasGoogleMapsApiKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    [
      "expo-camera",
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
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
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 180,
        backgroundColor: BASE_COLORS.light,
        dark: { backgroundColor: BASE_COLORS.dark },
      },
    ],
    "./plugins/withDataExtractionRules",
    "./plugins/withICloudBackupExclusion",
    "./plugins/withStoragePermissionLimit",
  ],
};

export default config;
