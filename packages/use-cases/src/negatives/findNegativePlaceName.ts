import { negativeRepository, placeRepository, type SqlExecutor } from "@oftmet/database";
import { type Negative, parseCoordinates, type Place } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

async function findSavedPlace(executor: SqlExecutor, negative: Negative): Promise<Place | null> {
  const { point } = negative.draft.location;
  if (point.kind === "none") return null;
  if (point.kind === "place") return placeRepository.findById(executor, point.placeId);
  const coordinates = point.kind === "coordinates" ? point.coordinates : parseCoordinates(negative);
  return coordinates && placeRepository.findMergeTarget(executor, coordinates);
}

/** Returns the name of the first saved place that one of `negativeIds` would join, or null. */
export function findNegativePlaceName(
  { database }: UseCaseContext,
  negativeIds: string[],
): Promise<string | null> {
  return database.runQuery(async (executor) => {
    for (const negativeId of negativeIds) {
      const negative = await negativeRepository.findById(executor, negativeId);
      const place = negative && (await findSavedPlace(executor, negative));
      if (place?.name) return place.name;
    }
    return null;
  });
}
