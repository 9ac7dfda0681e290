import type { Geocoder } from "@oftmet/use-cases";
import type { FakeEnvironment } from "./fakeEnvironment";

// TODO: the four outcomes of settings.geocoder.
export function createFakeGeocoder(_environment: FakeEnvironment): Geocoder {
  return { lookup: async () => null };
}
