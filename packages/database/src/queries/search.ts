import type { Category, FieldOption, PhotoPreview, Place } from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import {
  buildContainsCondition,
  buildLatestPhotoJson,
  CATEGORY_REFERENCE_JSON,
} from "../sqlFragments";
import { PROFILE_SUMMARY_JSON, type ProfileSummary } from "./profileSummaries";
import {
  buildSightingCondition,
  SIGHTING_SUMMARY_JSON,
  type SightingSummary,
} from "./sightingSummaries";

type CategoryReference = Pick<Category, "id" | "nameEn" | "nameZh" | "icon">;

export interface ProfileMatch extends ProfileSummary {
  category: CategoryReference;
}

export interface OptionMatch extends Pick<FieldOption, "id" | "fieldId" | "labelEn" | "labelZh"> {
  sightingCount: number;
  category: CategoryReference;
}

export interface PlaceMatch extends Pick<Place, "id" | "name" | "district"> {
  sightingCount: number;
  cover: PhotoPreview | null;
}

export interface SightingMatch extends SightingSummary {
  /** The values of the visible text fields, and the note. */
  texts: string[];
}

export function selectProfileMatches(
  executor: SqlExecutor,
  text: string,
  limit: number,
): Promise<ProfileMatch[]> {
  const condition = buildContainsCondition("searchText", text);
  return selectJsonItems(
    executor,
    `SELECT json_set(${PROFILE_SUMMARY_JSON}, '$.category', ${CATEGORY_REFERENCE_JSON}) AS item
     FROM (SELECT * FROM profiles WHERE ${condition.sql}
       AND +categoryId IN (SELECT id FROM categories WHERE mode = 'bond')
       ORDER BY lastMetAt DESC LIMIT ${limit}) profile
     CROSS JOIN categories category ON category.id = profile.categoryId
     ORDER BY profile.lastMetAt DESC`,
    condition.parameters,
  );
}

/** Matches the current options that at least one sighting has. */
export function selectOptionMatches(
  executor: SqlExecutor,
  text: string,
  limit: number,
): Promise<OptionMatch[]> {
  const condition = buildContainsCondition("option.searchText", text);
  return selectJsonItems(
    executor,
    `SELECT json_object('id', option.id, 'fieldId', field.id, 'labelEn', labelEn, 'labelZh', labelZh,
       'sightingCount', option.sightingCount, 'category', ${CATEGORY_REFERENCE_JSON}) AS item
     FROM field_options option
     CROSS JOIN field_defs field ON field.id = option.fieldId
     CROSS JOIN categories category ON category.id = field.categoryId
     WHERE ${condition.sql} AND option.sightingCount > 0
       AND option.deletedAt IS NULL AND field.deletedAt IS NULL
     ORDER BY option.sightingCount DESC LIMIT ${limit}`,
    condition.parameters,
  );
}

export function selectPlaceMatches(
  executor: SqlExecutor,
  text: string,
  limit: number,
): Promise<PlaceMatch[]> {
  const condition = buildContainsCondition("searchText", text);
  return selectJsonItems(
    executor,
    `SELECT json_object('id', id, 'name', name, 'district', district,
       'sightingCount', sightingCount, 'cover', ${buildLatestPhotoJson("placeId", "place.id")}) AS item
     FROM places place WHERE lastTakenAt IS NOT NULL AND ${condition.sql}
     ORDER BY lastTakenAt DESC LIMIT ${limit}`,
    condition.parameters,
  );
}

export function selectSightingMatches(
  executor: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<SightingMatch[]> {
  const condition = buildSightingCondition({ searchText });
  return selectJsonItems(
    executor,
    `SELECT json_set(${SIGHTING_SUMMARY_JSON}, '$.texts', json_insert((
       SELECT json_group_array(entry.value) FROM json_each(sighting."values") entry
       JOIN field_defs field ON field.id = entry.key AND field.categoryId = sighting.categoryId
       WHERE field.type = 'text' AND field.deletedAt IS NULL), '$[#]', sighting.note)) AS item
     FROM sightings sighting WHERE ${condition.sql}
     ORDER BY sighting.takenAt DESC, sighting.id DESC LIMIT ${limit}`,
    condition.parameters,
  );
}
