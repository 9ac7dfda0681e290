import type { Geocoder, GeocoderResult } from "@oftmet/use-cases";
import { type FakeEnvironment, waitForever } from "./fakeEnvironment";

const STREET_NAMES = ["Wukang Road", "Anfu Road", "Hunan Road", "Yongfu Road", "Taian Road"];

/** The same point always gives the same address. */
function createAddress(lat: number, lng: number): GeocoderResult {
  const seed = Math.round(Math.abs(lat) * 10_000) * 7 + Math.round(Math.abs(lng) * 10_000);
  return {
    name: `${(seed % 199) + 1} ${STREET_NAMES[seed % STREET_NAMES.length]}`,
    district: "Xuhui District",
  };
}

export function createFakeGeocoder({ settings }: FakeEnvironment): Geocoder {
  return {
    async lookup(lat, lng) {
      switch (settings.geocoder) {
        case "resolve":
          return createAddress(lat, lng);
        case "null":
          return null;
        case "reject":
          throw new Error('settings.geocoder is "reject"');
        case "hang":
          return waitForever();
      }
    },
  };
}
