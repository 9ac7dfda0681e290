import type { LocalDate, PhotoPreview } from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { buildBooleanJson, buildDayCondition, PHOTO_PREVIEW_JSON } from "../sqlFragments";
import {
  buildSightingCondition,
  SIGHTING_SUMMARY_JSON,
  type SightingSummary,
} from "./sightingSummaries";

export interface DaySummary {
  date: LocalDate;
  sightingCount: number;
  /** The day's latest photo. */
  cover: PhotoPreview | null;
}

export interface AnniversarySighting extends SightingSummary {
  yearCount: number;
  /** True for the earliest sighting of its profile. */
  isFirstSighting: boolean;
}

const MAX_ANNIVERSARY_COUNT = 100;

/** Returns one summary per entry of `dates`, in order. */
export function selectDaySummaries(
  executor: SqlExecutor,
  dates: LocalDate[],
  categoryId?: string,
): Promise<DaySummary[]> {
  const condition = buildSightingCondition({ categoryId });
  const daySql = `${condition.sql} AND ${buildDayCondition("sighting.takenAt", "day.value")}`;
  return selectJsonItems(
    executor,
    `SELECT json_object('date', day.value,
       'sightingCount', (SELECT count(*) FROM sightings sighting WHERE ${daySql}),
       'cover', json((SELECT ${PHOTO_PREVIEW_JSON}
         FROM sightings sighting CROSS JOIN photos photo ON photo.sightingId = sighting.id
         WHERE ${daySql} ORDER BY sighting.takenAt DESC LIMIT 1))) AS item
     FROM json_each(?) day`,
    [...condition.parameters, ...condition.parameters, JSON.stringify(dates)],
  );
}

/** Selects the sightings on the month and day of `today` in earlier years, first sightings first. */
export function selectAnniversarySightings(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<AnniversarySighting[]> {
  return selectJsonItems(
    executor,
    `WITH RECURSIVE anniversary (yearCount, date) AS (
       SELECT 0, ?1 UNION ALL
       SELECT yearCount + 1, format('%04d', substr(date, 1, 4) - 1) || substr(date, 5)
       FROM anniversary WHERE date > (SELECT min(takenAt) FROM sightings)),
     candidate AS MATERIALIZED (
       SELECT id, yearCount, hasPhoto, takenAt, id IS (SELECT id FROM sightings
         WHERE profileId = sighting.profileId ORDER BY takenAt, id LIMIT 1) AS isFirstSighting
       FROM anniversary CROSS JOIN sightings sighting ON ${buildDayCondition("takenAt", "date")}
       WHERE yearCount > 0
       ORDER BY isFirstSighting DESC, hasPhoto DESC, takenAt DESC LIMIT ${MAX_ANNIVERSARY_COUNT})
     SELECT json_set(${SIGHTING_SUMMARY_JSON}, '$.yearCount', yearCount,
       '$.isFirstSighting', ${buildBooleanJson("isFirstSighting")}) AS item
     FROM candidate CROSS JOIN sightings sighting ON sighting.id = candidate.id
     ORDER BY isFirstSighting DESC, candidate.hasPhoto DESC, candidate.takenAt DESC`,
    [today],
  );
}
