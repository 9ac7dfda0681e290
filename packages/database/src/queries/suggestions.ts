import { selectRow, type SqlExecutor } from "../connection";

/** Bounds the rows read at each place, however long the journal is. */
const MAX_SIGHTINGS_PER_PLACE = 300;
const CATEGORY_SAMPLE_SIZE = 10;

/** Selects the latest `countPerPlace` sightings at each placeId of the JSON array ?1. */
function buildNearbySightingsSql(countPerPlace: number): string {
  return `SELECT place.key AS placeIndex, sighting.categoryId, sighting.profileId, sighting.takenAt
    FROM json_each(?1) place
    CROSS JOIN sightings sighting INDEXED BY sightings_by_place ON sighting.placeId = place.value
      AND sighting.takenAt >= coalesce((SELECT takenAt FROM sightings WHERE placeId = place.value
        ORDER BY takenAt DESC LIMIT 1 OFFSET ${countPerPlace - 1}), '')`;
}

/** Returns the most frequent categoryId among the rows of `sql` with the greatest `timeColumn`. */
async function selectFrequentCategoryId(
  executor: SqlExecutor,
  sql: string,
  timeColumn: "takenAt" | "createdAt",
  parameters: string[] = [],
): Promise<string | null> {
  const row = await selectRow<{ categoryId: string }>(
    executor,
    `SELECT categoryId FROM (${sql} ORDER BY ${timeColumn} DESC LIMIT ${CATEGORY_SAMPLE_SIZE})
     GROUP BY categoryId ORDER BY count(*) DESC, max(${timeColumn}) DESC LIMIT 1`,
    parameters,
  );
  return row?.categoryId ?? null;
}

/** Returns the most frequent category of the latest sightings at `placeIds`. */
export function selectNearbyCategoryId(
  executor: SqlExecutor,
  placeIds: string[],
): Promise<string | null> {
  return selectFrequentCategoryId(
    executor,
    buildNearbySightingsSql(CATEGORY_SAMPLE_SIZE),
    "takenAt",
    [JSON.stringify(placeIds)],
  );
}

/** Returns the most frequent category of the sightings that were saved last. */
export function selectRecentCategoryId(executor: SqlExecutor): Promise<string | null> {
  return selectFrequentCategoryId(
    executor,
    "SELECT categoryId, createdAt FROM sightings",
    "createdAt",
  );
}

/** Orders by the first of `placeIds` at which each profile was met, then by recency. */
export async function selectNearbyProfileIds(
  executor: SqlExecutor,
  categoryId: string,
  placeIds: string[],
  limit: number,
): Promise<string[]> {
  const rows = await executor.selectRows<{ profileId: string }>(
    `SELECT profileId FROM (${buildNearbySightingsSql(MAX_SIGHTINGS_PER_PLACE)})
     WHERE categoryId = ?2 AND profileId IS NOT NULL
     GROUP BY profileId ORDER BY min(placeIndex), max(takenAt) DESC LIMIT ?3`,
    [JSON.stringify(placeIds), categoryId, limit],
  );
  return rows.map(({ profileId }) => profileId);
}

export async function selectRecentProfileIds(
  executor: SqlExecutor,
  categoryId: string,
  limit: number,
): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM profiles WHERE categoryId = ?
     ORDER BY coalesce(lastMetAt, '') DESC, id DESC LIMIT ?`,
    [categoryId, limit],
  );
  return rows.map(({ id }) => id);
}
