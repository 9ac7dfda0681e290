import type { LocationProvider } from "@oftmet/use-cases";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
} from "expo-location";

export const locationProvider: LocationProvider = {
  async getCurrentPosition() {
    const { granted } = await getForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return null;
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
