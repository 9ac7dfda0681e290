import type { Coordinates } from "@oftmet/domain";
import type { Geocoder, GeocoderResult } from "../ports";
import { type Outcome, waitForOutcome } from "../waitForOutcome";

const LOOKUP_TIMEOUT_MS = 8000;

export function requestLookup(
  geocoder: Geocoder,
  { lat, lng }: Coordinates,
  signal: AbortSignal,
): Promise<Outcome<GeocoderResult | null>> {
  return waitForOutcome(geocoder.lookup(lat, lng), { timeoutMs: LOOKUP_TIMEOUT_MS, signal });
}
