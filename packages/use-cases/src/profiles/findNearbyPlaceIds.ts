import { placeRepository, type SqlExecutor } from "@oftmet/database";
import type { Coordinates, LocationDraft } from "@oftmet/domain";

/** Where the sighting in the entry form took place. */
export interface SuggestionLocation {
  point: LocationDraft["point"];
  /** What `{ kind: "original" }` refers to. */
  originalCoordinates: Coordinates | null;
}

const NEARBY_RADIUS_METERS = 200;
const MAX_NEARBY_PLACE_COUNT = 12;

async function resolveCenter(
  executor: SqlExecutor,
  { point, originalCoordinates }: SuggestionLocation,
): Promise<Coordinates | null> {
  switch (point.kind) {
    case "none":
      return null;
    case "place":
      return placeRepository.findById(executor, point.placeId);
    case "coordinates":
      return point.coordinates;
    case "original":
      return originalCoordinates;
  }
}

/** Returns the places within `NEARBY_RADIUS_METERS` of `location`, nearest first. */
export async function findNearbyPlaceIds(
  executor: SqlExecutor,
  location: SuggestionLocation | undefined,
): Promise<string[]> {
  const center = location && (await resolveCenter(executor, location));
  if (!center) return [];
  const places = await placeRepository.listWithinRadius(executor, center, NEARBY_RADIUS_METERS);
  return places.slice(0, MAX_NEARBY_PLACE_COUNT).map(({ id }) => id);
}
