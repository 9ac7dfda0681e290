import type {
  BilingualLabel,
  BilingualName,
  Category,
  LocalDate,
  LocalDateTime,
  PhotoPreview,
  Place,
  Profile,
} from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { type Page, type PageCursor, selectPage } from "../paging";
import {
  buildContainsCondition,
  CATEGORY_REFERENCE_JSON,
  PHOTO_PREVIEW_JSON,
  type SqlCondition,
} from "../sqlFragments";

/** What a list row shows of a sighting. */
export interface SightingSummary {
  id: string;
  takenAt: LocalDateTime;
  /** The start of the note. */
  noteExcerpt: string;
  category: Pick<Category, "id" | "nameEn" | "nameZh" | "icon">;
  /** Null in a box category, which hides its profiles. */
  profile: Pick<Profile, "id" | "name"> | null;
  /** `isFirst` marks the earliest sighting of the option, which filled its slot. */
  setOption: (BilingualLabel & { deletedAt: string | null; isFirst: boolean }) | null;
  place: Pick<Place, "id" | "name" | "district"> | null;
  photo: PhotoPreview | null;
  unlocks: BilingualName[];
}

/** All given properties must match. */
export interface SightingFilter {
  categoryId?: string;
  /** Null matches sightings without a profile. */
  profileId?: string | null;
  placeId?: string;
  /** A select field's value. */
  option?: { fieldId: string; id: string };
  /** A removed option does not count. */
  hasSetOption?: false;
  hasPhoto?: true;
  sightingIds?: string[];
  /** Matches the note and the visible text fields. */
  searchText?: string;
  /** Inclusive. */
  takenFrom?: LocalDate;
  /** Exclusive. */
  takenBefore?: LocalDate;
}

const PAGE_SIZE = 40;

/** A `SightingSummary` as JSON, from a table aliased `sighting`. */
export const SIGHTING_SUMMARY_JSON = `json((
  SELECT json_object(
    'id', sighting.id,
    'takenAt', sighting.takenAt,
    'noteExcerpt', substr(sighting.note, 1, 200),
    'category', ${CATEGORY_REFERENCE_JSON},
    'profile', json((SELECT json_object('id', id, 'name', name) FROM profiles
      WHERE id = sighting.profileId AND category.mode = 'bond')),
    'setOption', json((
      SELECT json_object('labelEn', option.labelEn, 'labelZh', option.labelZh,
        'deletedAt', option.deletedAt,
        'isFirst', json(iif(sighting.id = (
          SELECT sightingId FROM sighting_values WHERE fieldId = field.id AND value = entry.value
          ORDER BY takenAt, sightingId LIMIT 1), 'true', 'false')))
      FROM sighting_values entry
      CROSS JOIN field_defs field ON field.id = entry.fieldId
      CROSS JOIN field_options option ON option.id = entry.value
      WHERE entry.sightingId = sighting.id AND category.mode = 'box'
        AND field.isSetField AND field.deletedAt IS NULL)),
    'place', json((SELECT json_object('id', id, 'name', name, 'district', district) FROM places
      WHERE id = sighting.placeId)),
    'photo', json((SELECT ${PHOTO_PREVIEW_JSON} FROM photos photo WHERE sightingId = sighting.id)),
    'unlocks', json((SELECT json_group_array(json_object('nameEn', nameEn, 'nameZh', nameZh))
      FROM milestone_unlocks
      WHERE sightingId = sighting.id AND profileId = sighting.profileId AND category.mode = 'bond')))
  FROM categories category WHERE category.id = sighting.categoryId))`;

/** Builds the condition for a table aliased `sighting`. */
export function buildSightingCondition(filter: Omit<SightingFilter, "option">): SqlCondition {
  const candidates: [sql: string, parameter: string | undefined][] = [
    // The unary plus keeps the planner on the more selective profile or place index.
    [`${filter.profileId || filter.placeId ? "+" : ""}sighting.categoryId = ?`, filter.categoryId],
    ["sighting.profileId = ?", filter.profileId ?? undefined],
    ["sighting.placeId = ?", filter.placeId],
    [
      "sighting.id IN (SELECT value FROM json_each(?))",
      filter.sightingIds && JSON.stringify(filter.sightingIds),
    ],
    ["sighting.takenAt >= ?", filter.takenFrom],
    ["sighting.takenAt < ?", filter.takenBefore],
  ];
  const condition: SqlCondition = { sql: "TRUE", parameters: [] };
  if (filter.hasPhoto) condition.sql += " AND sighting.hasPhoto";
  if (filter.hasSetOption === false) condition.sql += " AND sighting.hasSetOption = 0";
  if (filter.profileId === null) condition.sql += " AND sighting.profileId IS NULL";
  for (const [sql, parameter] of candidates) {
    if (parameter === undefined) continue;
    condition.sql += ` AND ${sql}`;
    condition.parameters.push(parameter);
  }
  if (filter.searchText !== undefined) {
    const noteCondition = buildContainsCondition("sighting.searchText", filter.searchText);
    const valueCondition = buildContainsCondition("entry.value", filter.searchText);
    condition.sql += ` AND (${noteCondition.sql} OR +sighting.id IN (
      SELECT sightingId FROM field_defs field CROSS JOIN sighting_values entry ON entry.fieldId = field.id
      WHERE field.type = 'text' AND field.deletedAt IS NULL AND ${valueCondition.sql}))`;
    condition.parameters.push(...noteCondition.parameters, ...valueCondition.parameters);
  }
  return condition;
}

/** Pages by `(takenAt, id)`, newest first. */
export function selectSightingPage(
  executor: SqlExecutor,
  { option, ...filter }: SightingFilter,
  cursor: PageCursor | null,
): Promise<Page<SightingSummary>> {
  const condition = buildSightingCondition(filter);
  const selection = option
    ? {
        source:
          "sighting_values chosen CROSS JOIN sightings sighting ON sighting.id = chosen.sightingId",
        condition: {
          sql: `chosen.fieldId = ? AND chosen.value = ? AND ${condition.sql}`,
          parameters: [option.fieldId, option.id, ...condition.parameters],
        },
        sortColumn: "chosen.takenAt",
        idColumn: "chosen.sightingId",
      }
    : {
        source: "sightings sighting",
        condition,
        sortColumn: "sighting.takenAt",
        idColumn: "sighting.id",
      };
  return selectPage(
    executor,
    { ...selection, direction: "DESC", itemJson: SIGHTING_SUMMARY_JSON, pageSize: PAGE_SIZE },
    cursor,
  );
}

/** Returns the summaries in the order of `sightingIds`, omitting unknown ids. */
export function selectSightingSummaries(
  executor: SqlExecutor,
  sightingIds: string[],
): Promise<SightingSummary[]> {
  return selectJsonItems(
    executor,
    `SELECT ${SIGHTING_SUMMARY_JSON} AS item
     FROM json_each(?) requested CROSS JOIN sightings sighting ON sighting.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(sightingIds)],
  );
}
