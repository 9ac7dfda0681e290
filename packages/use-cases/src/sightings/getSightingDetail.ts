import {
  fieldDefRepository,
  fieldOptionRepository,
  photoRepository,
  placeRepository,
  sightingRepository,
  type SqlExecutor,
} from "@oftmet/database";
import {
  selectSightingSummary,
  type SightingSummary,
} from "@oftmet/database/queries/sightingSummaries";
import type { FieldDef, FieldOption, FieldValue, Photo, Place, Sighting } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface FieldEntry {
  field: FieldDef;
  value: FieldValue;
  /** The chosen option of a select field. */
  option: FieldOption | null;
}

export interface SightingDetail {
  sighting: Sighting;
  summary: SightingSummary;
  photo: Photo | null;
  place: Place | null;
  /** Excludes the values of deleted fields and of other categories. */
  fieldEntries: FieldEntry[];
}

async function listFieldEntries(
  executor: SqlExecutor,
  { categoryId, values }: Sighting,
): Promise<FieldEntry[]> {
  const entries: FieldEntry[] = [];
  for (const field of await fieldDefRepository.listByCategory(executor, categoryId)) {
    const value = values[field.id];
    if (value === undefined) continue;
    const optionId = field.type === "select" ? String(value) : null;
    entries.push({
      field,
      value,
      option: await fieldOptionRepository.findById(executor, optionId),
    });
  }
  return entries;
}

export function getSightingDetail(
  { database }: UseCaseContext,
  sightingId: string,
): Promise<SightingDetail> {
  return database.runQuery(async (executor) => {
    const summary = await selectSightingSummary(executor, sightingId);
    const sighting = await sightingRepository.getById(executor, sightingId);
    const photo = await photoRepository.findBySighting(executor, sightingId);
    const place = await placeRepository.findById(executor, sighting.placeId);
    return {
      sighting,
      summary,
      photo,
      place,
      fieldEntries: await listFieldEntries(executor, sighting),
    };
  });
}
