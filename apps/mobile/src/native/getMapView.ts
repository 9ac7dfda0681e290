import Constants from "expo-constants";
import { Platform } from "react-native";
import type { DeviceServices } from "../services/Services";
import { NativeMapView } from "./NativeMapView";

/** Google Maps crashes without an API key, so an Android build without one has no map. */
export function getMapView(): DeviceServices["MapView"] {
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  return Platform.OS === "android" && !hasApiKey ? null : NativeMapView;
}
