import { type BoundingBox, normalizeSearchText } from "@oftmet/domain";
import type { SqlValue } from "./connection";

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Matches rows that match all `conditions`, which is every row when there is none. */
export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(" AND ") || "TRUE",
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Converts the 0 or 1 of `conditionSql` to a JSON boolean. */
export function buildBooleanJson(conditionSql: string): string {
  return `json(iif(${conditionSql}, 'true', 'false'))`;
}

/** Matches the `LocalDateTime` in `column` to the `LocalDate` of `dateSql`, or "" to "". */
export function buildDayCondition(column: string, dateSql: string): string {
  return `${column} BETWEEN ${dateSql} AND iif(${dateSql} = '', '', ${dateSql} || 'T23:59:59')`;
}

/** True when the draft of the negatives row `alias` has a category or a note. */
export function buildHasDraftCondition(alias: string): string {
  return `(${alias}.draft ->> '$.categoryId' IS NOT NULL OR ${alias}.draft ->> '$.note' != '')`;
}

/** A `PhotoPreview` as JSON, from a table aliased `photo`. */
export const PHOTO_PREVIEW_JSON = `json_object('id', photo.id, 'sightingId', photo.sightingId,
  'thumbnailUri', photo.thumbnailUri, 'stickerUri', photo.stickerUri)`;

/** The id, names and icon of a table aliased `category`. */
export const CATEGORY_REFERENCE_JSON = `json_object('id', category.id, 'nameEn', category.nameEn,
  'nameZh', category.nameZh, 'icon', category.icon)`;

const PHOTO_SIGHTING_INDEXES = {
  categoryId: "photo_sightings_by_category",
  profileId: "photo_sightings_by_profile",
  placeId: "photo_sightings_by_place",
};

/** Selects the `PhotoPreview` with the greatest `takenAt` among sightings where `column = idSql`. */
export function buildLatestPhotoJson(
  column: keyof typeof PHOTO_SIGHTING_INDEXES,
  idSql: string,
): string {
  return `json((SELECT ${PHOTO_PREVIEW_JSON}
    FROM sightings latest INDEXED BY ${PHOTO_SIGHTING_INDEXES[column]}
    CROSS JOIN photos photo ON photo.sightingId = latest.id
    WHERE latest.${column} = ${idSql} AND latest.hasPhoto
    ORDER BY latest.takenAt DESC, latest.id DESC LIMIT 1))`;
}

/** The cover of a table aliased `profile`: the pinned photo while it is the profile's, else the latest. */
export const PROFILE_COVER_JSON = `json(coalesce(
  (SELECT ${PHOTO_PREVIEW_JSON} FROM photos photo JOIN sightings pinned ON pinned.id = photo.sightingId
   WHERE NOT profile.coverFollowsLatest AND photo.id = profile.coverPhotoId
     AND pinned.profileId = profile.id),
  ${buildLatestPhotoJson("profileId", "profile.id")}))`;

/** Matches rows whose `lat` and `lng` columns lie in the box. */
export function buildBoundingBoxCondition({ south, north, west, east }: BoundingBox): SqlCondition {
  return {
    sql: `lat BETWEEN ? AND ? AND (lng >= ? ${west <= east ? "AND" : "OR"} lng <= ?)`,
    parameters: [south, north, west, east],
  };
}

/** Matches rows whose normalized `column` contains `text`, with `%` and `_` taken literally. */
export function buildContainsCondition(column: string, text: string): SqlCondition {
  const escapedText = normalizeSearchText(text)
    .trim()
    .replace(/[\\%_]/g, "\\$&");
  return { sql: `${column} LIKE ? ESCAPE '\\'`, parameters: [`%${escapedText}%`] };
}
