import {
  type ProfileSummary,
  selectProfileSummaries,
} from "@oftmet/database/queries/profileSummaries";
import {
  selectNearbyProfileIds,
  selectRecentProfileIds,
} from "@oftmet/database/queries/suggestions";
import { union } from "es-toolkit";
import type { UseCaseContext } from "../context";
import { findNearbyPlaceIds, type SuggestionLocation } from "./findNearbyPlaceIds";

export interface ProfileSuggestionRequest {
  categoryId: string;
  location?: SuggestionLocation;
}

export interface ProfileSuggestions {
  /** Those met near the location, then the others by recency. */
  profiles: ProfileSummary[];
  hasNearbyProfiles: boolean;
  /** True when the category has profiles that are not in `profiles`. */
  hasMoreProfiles: boolean;
}

const MAX_SUGGESTION_COUNT = 8;

export function suggestProfiles(
  { database }: UseCaseContext,
  { categoryId, location }: ProfileSuggestionRequest,
): Promise<ProfileSuggestions> {
  return database.runQuery(async (executor) => {
    const placeIds = await findNearbyPlaceIds(executor, location);
    const nearbyIds = await selectNearbyProfileIds(
      executor,
      categoryId,
      placeIds,
      MAX_SUGGESTION_COUNT,
    );
    const recentIds = await selectRecentProfileIds(executor, categoryId, MAX_SUGGESTION_COUNT + 1);
    const profileIds = union(nearbyIds, recentIds);
    return {
      profiles: await selectProfileSummaries(executor, profileIds.slice(0, MAX_SUGGESTION_COUNT)),
      hasNearbyProfiles: nearbyIds.length > 0,
      hasMoreProfiles: profileIds.length > MAX_SUGGESTION_COUNT,
    };
  });
}
