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
  cover: PhotoPreview | null;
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

/** Returns one slot per current option of `setFieldId`, with its latest photo as the cover. */
export function selectBoxSlots(executor: SqlExecutor, setFieldId: string): Promise<BoxSlot[]> {
  return selectJsonItems(
    executor,
    `SELECT json_object('optionId', id, 'labelEn', labelEn, 'labelZh', labelZh,
       'sightingCount', sightingCount,
       'firstSeenAt', (SELECT min(takenAt) FROM sighting_values
         WHERE fieldId = option.fieldId AND value = option.id),
       'cover', json((SELECT ${PHOTO_PREVIEW_JSON}
         FROM sighting_values entry CROSS JOIN photos photo ON photo.sightingId = entry.sightingId
         WHERE entry.fieldId = option.fieldId AND entry.value = option.id
         ORDER BY entry.takenAt DESC, entry.sightingId DESC LIMIT 1))) AS item
     FROM field_options option WHERE fieldId = ? AND deletedAt IS NULL ORDER BY sort`,
    [setFieldId],
  );
}
