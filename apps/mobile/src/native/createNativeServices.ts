import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Services } from "../services/Services";
import { backupDevice } from "./backupDevice";
import { CameraPreview } from "./CameraPreview";
import { cutout } from "./cutout";
import { DateTimePicker } from "./DateTimePicker";
import { fileStore } from "./fileStore";
import { geocoder } from "./geocoder";
import { getAppInfo } from "./getAppInfo";
import { getMapView } from "./getMapView";
import { hashBytes } from "./hashBytes";
import { imageEncoder } from "./imageEncoder";
import { loadCardFonts } from "./loadCardFonts";
import { locationProvider } from "./locationProvider";
import { openSqlConnection } from "./openSqlConnection";
import { permissions } from "./permissions";
import { photoLibrary } from "./photoLibrary";
import { photoPicker } from "./photoPicker";
import { playHaptic } from "./playHaptic";
import { shareSheet, viewCapture } from "./sharing";

export function createNativeServices(): Services {
  return {
    ports: {
      clock: { getNow: () => new Date() },
      createId: randomUUID,
      cutout,
      fileStore,
      geocoder,
      getLocaleTag: () => getLocales()[0].languageTag,
      hashBytes,
      imageEncoder,
      locationProvider,
      openSqlConnection,
      photoLibrary,
      reportError: (error) => console.error(error),
    },
    device: {
      CameraPreview,
      DateTimePicker,
      MapView: getMapView(),
      appInfo: getAppInfo(),
      applySystemAppearance(scheme, backgroundColor) {
        Appearance.setColorScheme(scheme);
        void setBackgroundColorAsync(backgroundColor);
      },
      backupDevice,
      hideSplashScreen: SplashScreen.hide,
      loadCardFonts,
      openSystemSettings: openSettings,
      async openUrl(url) {
        await openURL(url);
      },
      permissions,
      photoPicker,
      playHaptic,
      shareSheet,
      viewCapture,
    },
  };
}
