import type { BilingualLabel, Category, LocalDateTime, PhotoPreview } from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { buildLatestPhotoJson, PHOTO_PREVIEW_JSON } from "../sqlFragments";

export interface CategorySummary extends Pick<
  Category,
  "id" | "nameEn" | "nameZh" | "mode" | "icon"
> {
  sightingCount: number;
  profileCount: number;
  cover: PhotoPreview | null;
}

export interface BoxSlot extends BilingualLabel {
  optionId: string;
  sightingCount: number;
  firstSeenAt: LocalDateTime | null;
}

export function selectCategorySummaries(executor: SqlExecutor): Promise<CategorySummary[]> {
  return selectJsonItems(
    executor,
    `SELECT json_object('id', id, 'nameEn', nameEn, 'nameZh', nameZh, 'mode', mode, 'icon', icon,
       'sightingCount', sightingCount,
       'profileCount', (SELECT count(*) FROM profiles WHERE categoryId = category.id),
       'cover', ${buildLatestPhotoJson("categoryId", "category.id")}) AS item
     FROM categories category ORDER BY sort, id`,
  );
}

/** Returns one slot per current option of `setFieldId`. */
export async function selectBoxSlots(
  executor: SqlExecutor,
  setFieldId: string,
): Promise<BoxSlot[]> {
  const rows = await selectJsonItems<[string, string, string, number, LocalDateTime | null]>(
    executor,
    `SELECT json_array(id, labelEn, labelZh, sightingCount, (SELECT min(takenAt) FROM sighting_values
       WHERE fieldId = option.fieldId AND value = option.id)) AS item
     FROM field_options option WHERE fieldId = ? AND deletedAt IS NULL ORDER BY sort`,
    [setFieldId],
  );
  return rows.map(([optionId, labelEn, labelZh, sightingCount, firstSeenAt]) => ({
    optionId,
    labelEn,
    labelZh,
    sightingCount,
    firstSeenAt,
  }));
}

/** Returns the latest photo among the sightings that have `optionId`. */
export async function selectOptionCover(
  executor: SqlExecutor,
  optionId: string,
): Promise<PhotoPreview | null> {
  const [cover] = await selectJsonItems<PhotoPreview>(
    executor,
    `SELECT ${PHOTO_PREVIEW_JSON} AS item FROM field_options option
     CROSS JOIN sighting_values entry ON entry.fieldId = option.fieldId AND entry.value = option.id
     CROSS JOIN photos photo ON photo.sightingId = entry.sightingId
     WHERE option.id = ? ORDER BY entry.takenAt DESC, entry.sightingId DESC LIMIT 1`,
    [optionId],
  );
  return cover ?? null;
}
