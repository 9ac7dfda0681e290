import {
  countSightingsByHour,
  type FavoritePlace,
  selectFavoritePlace,
  selectTakenAtByIndex,
} from "@oftmet/database/queries/profileStatistics";
import { selectProfileSummary } from "@oftmet/database/queries/profileSummaries";
import type { LocalDateTime } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface ProfileStatistics {
  firstMetAt: LocalDateTime;
  lastMetAt: LocalDateTime;
  /** Null when no sighting has a place. */
  favoritePlace: FavoritePlace | null;
  /** Indexed by the local hour, from 0 to 23. */
  meetCountsByHour: number[];
  /** The earliest of the hours with the most sightings. */
  peakHour: number;
}

/** Returns null for a profile without sightings. */
export function getProfileStatistics(
  { database }: UseCaseContext,
  profileId: string,
): Promise<ProfileStatistics | null> {
  return database.runQuery(async (executor) => {
    const { lastMetAt } = await selectProfileSummary(executor, profileId);
    const firstMetAt = await selectTakenAtByIndex(executor, [profileId], 0);
    if (!firstMetAt || !lastMetAt) return null;

    const favoritePlace = await selectFavoritePlace(executor, profileId);
    const meetCountsByHour = await countSightingsByHour(executor, profileId);
    const peakHour = meetCountsByHour.indexOf(Math.max(...meetCountsByHour));
    return { firstMetAt, lastMetAt, favoritePlace, meetCountsByHour, peakHour };
  });
}
