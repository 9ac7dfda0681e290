import { negativeRepository } from "@oftmet/database";
import type { Coordinates } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import type { GeocoderResult } from "../ports";
import { requestLookup } from "./requestLookup";

export interface DraftPoint extends Coordinates {
  /** The id of the edited negative or sighting. */
  sourceId: string;
}

/**
 * Looks up a point that has no place yet, and resolves to null when that gives no result.
 * A negative stores the result, so its Save needs no second lookup.
 */
export async function geocodeDraftPoint(
  { closeSignal, database, geocoder }: UseCaseContext,
  { sourceId, lat, lng }: DraftPoint,
): Promise<GeocoderResult | null> {
  const outcome = await requestLookup(geocoder, { lat, lng }, closeSignal);
  if (outcome.status !== "resolved" || outcome.value === null) return null;

  const placeLookup = { ...outcome.value, lat, lng };
  await database.runTransaction(async (executor) => {
    const negative = await negativeRepository.findById(executor, sourceId);
    if (negative) await negativeRepository.update(executor, { ...negative, placeLookup });
  });
  return outcome.value;
}
