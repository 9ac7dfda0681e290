import type { Category, LocalDateTime, PhotoPreview, Place } from "@oftmet/domain";
import { selectCount, selectJsonItems, type SqlExecutor } from "../connection";
import { type Page, type PageCursor, selectPage } from "../paging";
import {
  buildContainsCondition,
  joinConditions,
  PHOTO_PREVIEW_JSON,
  PROFILE_COVER_JSON,
  type SqlCondition,
} from "../sqlFragments";
import type { MapFilter } from "./placeSightings";
import { buildSightingCondition } from "./sightingSummaries";

/** A place with what pins and lists show of its sightings that match a `MapFilter`. */
export interface PlaceSummary extends Pick<Place, "id" | "name" | "district" | "lat" | "lng"> {
  sightingCount: number;
  lastTakenAt: LocalDateTime;
  /** The category of the newest sighting. */
  category: Pick<Category, "id" | "icon">;
  /** The newest photo, else the cover of the newest sighting's profile. */
  photo: PhotoPreview | null;
}

export interface PlaceListFilter extends MapFilter {
  /** Matches names that contain this text. */
  searchText?: string;
}

const PAGE_SIZE = 30;
/** Up to this count, reading a category's sightings is faster than testing every place. */
const MAX_SELECTIVE_SIGHTING_COUNT = 1000;

/** Returns the index that leads from a place straight to its sightings that match `filter`. */
function getSightingIndex({ profileId, categoryId }: MapFilter): string {
  if (profileId) return "sightings_by_place_and_profile";
  return categoryId ? "sightings_by_place_and_category" : "sightings_by_place";
}

/** Matches the rows of a table aliased `place` that have a sighting which matches `filter`. */
export function buildPlaceCondition({ placeId, ...filter }: MapFilter): SqlCondition {
  const matching = buildSightingCondition(filter);
  const conditions: SqlCondition[] = [];
  // The condition of each filter already implies a sighting.
  if (matching.parameters.length === 0)
    conditions.push({ sql: "place.sightingCount > 0", parameters: [] });
  if (placeId) conditions.push({ sql: "place.id = ?", parameters: [placeId] });
  if (filter.takenFrom)
    conditions.push({ sql: "place.lastTakenAt >= ?", parameters: [filter.takenFrom] });

  if (filter.profileId) {
    conditions.push({
      sql: `place.id IN (SELECT placeId FROM sightings sighting WHERE ${matching.sql})`,
      parameters: matching.parameters,
    });
  } else if (filter.categoryId) {
    // The indexed columns decide for most places, without a lookup of their sightings.
    conditions.push({
      sql: `place.lastCategoryId = ? OR (place.sightingCount > 1 AND EXISTS (
        SELECT 1 FROM sightings sighting INDEXED BY ${getSightingIndex(filter)}
        WHERE sighting.placeId = place.id AND ${matching.sql}))`,
      parameters: [filter.categoryId, ...matching.parameters],
    });
  }
  return joinConditions(conditions);
}

/** Returns the summaries in the order of `placeIds`, omitting places without a matching sighting. */
export function selectPlaceSummaries(
  executor: SqlExecutor,
  placeIds: string[],
  filter: Omit<MapFilter, "placeId">,
): Promise<PlaceSummary[]> {
  const { sql, parameters } = buildSightingCondition(filter);
  const sightings = `sightings sighting INDEXED BY ${getSightingIndex(filter)}`;
  const isMatching = `sighting.placeId = place.id AND ${sql}`;
  const newestOnly = "ORDER BY sighting.takenAt DESC, sighting.id DESC LIMIT 1";
  const sightingCountSql =
    parameters.length > 0
      ? `(SELECT count(*) FROM ${sightings} WHERE ${isMatching})`
      : "place.sightingCount";

  return selectJsonItems(
    executor,
    `SELECT json_object('id', place.id, 'name', place.name, 'district', place.district,
       'lat', place.lat, 'lng', place.lng, 'lastTakenAt', newest.takenAt,
       'sightingCount', ${sightingCountSql},
       'category', json_object('id', category.id, 'icon', category.icon),
       'photo', json(coalesce(
         (SELECT ${PHOTO_PREVIEW_JSON} FROM ${sightings}
          CROSS JOIN photos photo ON photo.sightingId = sighting.id
          WHERE ${isMatching} ${newestOnly}),
         (SELECT ${PROFILE_COVER_JSON} FROM profiles profile
          WHERE profile.id = newest.profileId)))) AS item
     FROM json_each(?) requested
     CROSS JOIN places place ON place.id = requested.value
     CROSS JOIN sightings newest
       ON newest.rowid = (SELECT sighting.rowid FROM ${sightings} WHERE ${isMatching} ${newestOnly})
     CROSS JOIN categories category ON category.id = newest.categoryId
     ORDER BY requested.key`,
    [...parameters, ...parameters, JSON.stringify(placeIds), ...parameters],
  );
}

async function isCategorySelective(executor: SqlExecutor, categoryId: string): Promise<boolean> {
  const sql = "SELECT sightingCount FROM categories WHERE id = ?";
  return (await selectCount(executor, sql, [categoryId])) <= MAX_SELECTIVE_SIGHTING_COUNT;
}

/** Pages by the time of each place's newest sighting, newest first. */
export async function selectPlacePage(
  executor: SqlExecutor,
  { searchText, ...filter }: PlaceListFilter,
  cursor: PageCursor | null,
): Promise<Page<PlaceSummary>> {
  const conditions = [buildPlaceCondition(filter)];
  if (searchText) conditions.push(buildContainsCondition("place.searchText", searchText));
  if (filter.categoryId && (await isCategorySelective(executor, filter.categoryId))) {
    conditions.push({
      sql: "place.id IN (SELECT placeId FROM sightings WHERE categoryId = ?)",
      parameters: [filter.categoryId],
    });
  }
  const page = await selectPage<string>(
    executor,
    {
      source: "places place",
      condition: joinConditions(conditions),
      sortColumn: "place.lastTakenAt",
      idColumn: "place.id",
      direction: "DESC",
      itemJson: "place.id",
      pageSize: PAGE_SIZE,
    },
    cursor,
  );
  return { ...page, items: await selectPlaceSummaries(executor, page.items, filter) };
}
