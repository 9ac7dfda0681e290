import { placeRepository } from "@oftmet/database";
import { isSamePoint, type Place } from "@oftmet/domain";
import { delay, noop } from "es-toolkit";
import type { UseCaseContext } from "../context";
import { requestLookup } from "../places/requestLookup";
import type { GeocoderResult } from "../ports";

type PendingPlace = Pick<Place, "id" | "lat" | "lng">;

// iOS refuses more than about 50 lookups a minute, and the location card needs some of them.
const MAX_LOOKUPS_PER_WINDOW = 40;
const RATE_LIMIT_WINDOW_MS = 60_000;

/** Includes the coordinates, so a moved place counts as a new lookup. */
function getLookupKey({ id, lat, lng }: PendingPlace): string {
  return `${id} ${lat} ${lng}`;
}

/** The fewest attempts come first, so a place that always fails cannot block the others. */
async function claimPendingPlaces(context: UseCaseContext): Promise<PendingPlace[]> {
  const { claimedKeys, attemptCounts } = context.geocodingState;
  const pendingPlaces = await context.database.runQuery(placeRepository.listNotGeocoded);
  const places = pendingPlaces.filter((place) => !claimedKeys.has(getLookupKey(place)));
  for (const place of places) claimedKeys.add(getLookupKey(place));

  const getAttemptCount = (place: PendingPlace): number =>
    attemptCounts.get(getLookupKey(place)) ?? 0;
  return places.sort((a, b) => getAttemptCount(a) - getAttemptCount(b));
}

/** Discards `result` when the place was moved or deleted during the lookup. */
function storeResult(
  { database }: UseCaseContext,
  pendingPlace: PendingPlace,
  result: GeocoderResult,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const place = await placeRepository.findById(executor, pendingPlace.id);
    if (!place || !isSamePoint(place, pendingPlace)) return;
    await placeRepository.update(executor, {
      ...place,
      name: place.userRenamed ? place.name : result.name,
      district: place.district || result.district,
      isGeocoded: true,
    });
  });
}

/** Looks up the pending places serially, and stops at the first failure. */
export async function runGeocodingJob(context: UseCaseContext, signal: AbortSignal): Promise<void> {
  const { claimedKeys, attemptCounts } = context.geocodingState;
  const places = await claimPendingPlaces(context);

  for (const [index, place] of places.entries()) {
    if (index > 0 && index % MAX_LOOKUPS_PER_WINDOW === 0)
      await delay(RATE_LIMIT_WINDOW_MS, { signal }).catch(noop);
    if (signal.aborted) break;

    const key = getLookupKey(place);
    attemptCounts.set(key, (attemptCounts.get(key) ?? 0) + 1);
    const outcome = await requestLookup(context.geocoder, place, signal);
    if (outcome.status !== "resolved") break;
    if (outcome.value !== null) {
      await storeResult(context, place, outcome.value);
      claimedKeys.delete(key);
    }
  }
  // The run that follows a suspension continues with the remaining places.
  if (signal.aborted) claimedKeys.clear();
}
