import type { Geocoder } from "@oftmet/use-cases";
import { reverseGeocodeAsync } from "expo-location";
import { parseGeocodedAddress } from "./parseGeocodedAddress";

export const geocoder: Geocoder = {
  async lookup(latitude, longitude) {
    const [address] = await reverseGeocodeAsync({ latitude, longitude });
    return address ? parseGeocodedAddress(address) : null;
  },
};
