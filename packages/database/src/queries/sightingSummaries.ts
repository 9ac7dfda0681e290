import {
  type BilingualLabel,
  type BilingualName,
  type Category,
  DomainError,
  type LocalDate,
  type LocalDateTime,
  type PhotoPreview,
  type Place,
  type Profile,
} from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { type Page, type PageCursor, selectPage } from "../paging";
import {
  buildBooleanJson,
  buildContainsCondition,
  CATEGORY_REFERENCE_JSON,
  joinConditions,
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

const IS_FIRST_OF_OPTION_SQL = `sighting.id = (SELECT sightingId FROM sighting_values
  WHERE fieldId = field.id AND value = entry.value ORDER BY takenAt, sightingId LIMIT 1)`;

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
        'isFirst', ${buildBooleanJson(IS_FIRST_OF_OPTION_SQL)})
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

function buildSearchCondition(searchText: string): SqlCondition {
  const noteCondition = buildContainsCondition("sighting.searchText", searchText);
  const valueCondition = buildContainsCondition("entry.value", searchText);
  return {
    sql: `${noteCondition.sql} OR +sighting.id IN (
      SELECT sightingId FROM field_defs field CROSS JOIN sighting_values entry ON entry.fieldId = field.id
      WHERE field.type = 'text' AND field.deletedAt IS NULL AND ${valueCondition.sql})`,
    parameters: [...noteCondition.parameters, ...valueCondition.parameters],
  };
}

/** Builds the condition for a table aliased `sighting`. */
export function buildSightingCondition(filter: Omit<SightingFilter, "option">): SqlCondition {
  const { categoryId, profileId, placeId, sightingIds, searchText } = filter;
  const conditions: SqlCondition[] = [];

  function addCondition(sql: string, ...parameters: string[]): void {
    conditions.push({ sql, parameters });
  }

  // The unary plus keeps the planner on the more selective profile or place index.
  const categoryColumn = profileId || placeId ? "+sighting.categoryId" : "sighting.categoryId";
  if (categoryId) addCondition(`${categoryColumn} = ?`, categoryId);
  if (profileId) addCondition("sighting.profileId = ?", profileId);
  if (profileId === null) addCondition("sighting.profileId IS NULL");
  if (placeId) addCondition("sighting.placeId = ?", placeId);
  if (sightingIds)
    addCondition("sighting.id IN (SELECT value FROM json_each(?))", JSON.stringify(sightingIds));
  if (filter.takenFrom) addCondition("sighting.takenAt >= ?", filter.takenFrom);
  if (filter.takenBefore) addCondition("sighting.takenAt < ?", filter.takenBefore);
  if (filter.hasPhoto) addCondition("sighting.hasPhoto");
  if (filter.hasSetOption === false) addCondition("sighting.hasSetOption = 0");
  if (searchText !== undefined) conditions.push(buildSearchCondition(searchText));
  return joinConditions(conditions);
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
        condition: joinConditions([
          { sql: "chosen.fieldId = ?", parameters: [option.fieldId] },
          { sql: "chosen.value = ?", parameters: [option.id] },
          condition,
        ]),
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

/** Throws `notFound` when no sighting has `sightingId`. */
export async function selectSightingSummary(
  executor: SqlExecutor,
  sightingId: string,
): Promise<SightingSummary> {
  const [summary] = await selectSightingSummaries(executor, [sightingId]);
  if (!summary) throw new DomainError("notFound", `sightings has no row with id "${sightingId}"`);
  return summary;
}
