import type { Geocoder } from "@oftmet/use-cases";

// TODO: call reverseGeocodeAsync.
export const geocoder: Geocoder = { lookup: async () => null };
