import type { DeviceServices } from "../services/Services";

// TODO: return the react-native-maps adapter where a map is available.
export function getMapView(): DeviceServices["MapView"] {
  return null;
}
