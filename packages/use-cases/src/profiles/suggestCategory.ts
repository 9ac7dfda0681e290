import {
  selectNearbyCategoryId,
  selectRecentCategoryId,
} from "@oftmet/database/queries/suggestions";
import type { UseCaseContext } from "../context";
import { findNearbyPlaceIds, type SuggestionLocation } from "./findNearbyPlaceIds";

/** Returns the usual categoryId near `location`, else of the latest saves, else null. */
export function suggestCategory(
  { database }: UseCaseContext,
  location: SuggestionLocation,
): Promise<string | null> {
  return database.runQuery(async (executor) => {
    const placeIds = await findNearbyPlaceIds(executor, location);
    const nearbyCategoryId = await selectNearbyCategoryId(executor, placeIds);
    return nearbyCategoryId ?? selectRecentCategoryId(executor);
  });
}
