import type { LocalDateTime, Place } from "@oftmet/domain";
import { selectRow, type SqlExecutor } from "../connection";

export interface FavoritePlace extends Pick<Place, "id" | "name"> {
  meetCount: number;
}

const HOURS_PER_DAY = 24;

/** Returns the `takenAt` at `index` among the sightings of `profileIds` in time order. */
export async function selectTakenAtByIndex(
  executor: SqlExecutor,
  profileIds: string[],
  index: number,
): Promise<LocalDateTime | null> {
  const row = await selectRow<{ takenAt: LocalDateTime }>(
    executor,
    `SELECT takenAt FROM sightings WHERE profileId IN (${profileIds.map(() => "?").join(", ")})
     ORDER BY takenAt LIMIT 1 OFFSET ?`,
    [...profileIds, index],
  );
  return row?.takenAt ?? null;
}

/** Returns the place with the most sightings of `profileId`. The later visit breaks a tie. */
export function selectFavoritePlace(
  executor: SqlExecutor,
  profileId: string,
): Promise<FavoritePlace | null> {
  return selectRow(
    executor,
    `SELECT place.id, place.name, favorite.meetCount
     FROM (SELECT placeId, count(*) AS meetCount FROM sightings
       WHERE profileId = ? AND placeId IS NOT NULL
       GROUP BY placeId ORDER BY meetCount DESC, max(takenAt) DESC LIMIT 1) favorite
     CROSS JOIN places place ON place.id = favorite.placeId`,
    [profileId],
  );
}

/** Returns the sighting counts of `profileId`, indexed by the local hour. */
export async function countSightingsByHour(
  executor: SqlExecutor,
  profileId: string,
): Promise<number[]> {
  const rows = await executor.selectRows<{ hour: number; meetCount: number }>(
    `SELECT CAST(substr(takenAt, 12, 2) AS INTEGER) AS hour, count(*) AS meetCount
     FROM sightings WHERE profileId = ? GROUP BY hour`,
    [profileId],
  );
  const meetCounts = Array.from({ length: HOURS_PER_DAY }, () => 0);
  for (const { hour, meetCount } of rows) meetCounts[hour] = meetCount;
  return meetCounts;
}
