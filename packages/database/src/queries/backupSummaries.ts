import type { BilingualName, FieldValues, LocalDateTime, PlaceLookup } from "@oftmet/domain";
import { selectCount, selectRow, type SqlExecutor } from "../connection";
import { type Page, type PageCursor, selectPage } from "../paging";

export interface SightingExportRow {
  id: string;
  takenAt: LocalDateTime;
  utcOffset: string | null;
  category: BilingualName & { id: string };
  profileName: string | null;
  place: PlaceLookup | null;
  note: string;
  values: FieldValues;
  fileUri: string | null;
}

export interface FileDescription {
  path: string;
  kind: "photo" | "thumbnail" | "sticker" | "cutout" | "negative";
  takenAt: LocalDateTime | null;
}

const SIGHTING_EXPORT_JSON = `json_object(
  'id', sighting.id, 'takenAt', sighting.takenAt, 'utcOffset', sighting.utcOffset,
  'note', sighting.note, 'values', json(sighting."values"),
  'category', json((SELECT json_object('id', id, 'nameEn', nameEn, 'nameZh', nameZh)
    FROM categories WHERE id = sighting.categoryId)),
  'profileName', (SELECT name FROM profiles WHERE id = sighting.profileId),
  'place', json((SELECT json_object('name', name, 'district', district, 'lat', lat, 'lng', lng)
    FROM places WHERE id = sighting.placeId)),
  'fileUri', (SELECT fileUri FROM photos WHERE sightingId = sighting.id))`;

/** Oldest first. */
export function listSightingExportRows(
  executor: SqlExecutor,
  cursor: PageCursor | null,
): Promise<Page<SightingExportRow>> {
  return selectPage(
    executor,
    {
      source: "sightings sighting",
      condition: { sql: "TRUE", parameters: [] },
      sortColumn: "sighting.takenAt",
      idColumn: "sighting.id",
      direction: "ASC",
      itemJson: SIGHTING_EXPORT_JSON,
      pageSize: 250,
    },
    cursor,
  );
}

/** Describes each of `paths` by the row that references it, newest first. */
export function listFileDescriptions(
  executor: SqlExecutor,
  paths: string[],
): Promise<FileDescription[]> {
  const photoSource = "photos JOIN sightings ON sightings.id = photos.sightingId";
  return executor.selectRows(
    `SELECT * FROM (
       SELECT fileUri AS path, 'photo' AS kind, takenAt FROM ${photoSource}
       UNION ALL SELECT thumbnailUri, 'thumbnail', takenAt FROM ${photoSource}
       UNION ALL SELECT stickerUri, 'sticker', takenAt FROM ${photoSource}
       UNION ALL SELECT cutoutUri, 'cutout', takenAt FROM ${photoSource}
       UNION ALL SELECT photoUri, 'negative', takenAt FROM negatives
       UNION ALL SELECT thumbnailUri, 'thumbnail', takenAt FROM negatives)
     WHERE path IN (SELECT value FROM json_each(?)) ORDER BY takenAt DESC, kind`,
    [JSON.stringify(paths)],
  );
}

/** Counts every sighting when `timestamp` is null. */
export function countSightingsCreatedAfter(
  executor: SqlExecutor,
  timestamp: string | null,
): Promise<number> {
  return selectCount(executor, "SELECT count(*) FROM sightings WHERE createdAt > ?", [
    timestamp ?? "",
  ]);
}

export async function findFirstSightingCreatedAt(executor: SqlExecutor): Promise<string | null> {
  const row = await selectRow<{ createdAt: string | null }>(
    executor,
    "SELECT min(createdAt) AS createdAt FROM sightings",
  );
  return row?.createdAt ?? null;
}
