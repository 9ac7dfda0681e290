import type { PhotoPreview } from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { PHOTO_PREVIEW_JSON } from "../sqlFragments";

export interface ProfileMerge {
  /** The profile that is deleted. */
  sourceId: string;
  /** The profile that remains, with its name and cover setting. */
  targetId: string;
}

/** Returns the target's pinned photo if either profile has it, else the latest photo of both. */
export async function selectMergedCover(
  executor: SqlExecutor,
  { sourceId, targetId }: ProfileMerge,
): Promise<PhotoPreview | null> {
  const [photo] = await selectJsonItems<PhotoPreview>(
    executor,
    `SELECT ${PHOTO_PREVIEW_JSON} AS item FROM photos photo WHERE photo.sightingId = coalesce(
       (SELECT sighting.id FROM profiles target
        JOIN photos pinned ON pinned.id = target.coverPhotoId
        JOIN sightings sighting ON sighting.id = pinned.sightingId
        WHERE target.id = ?2 AND NOT target.coverFollowsLatest AND sighting.profileId IN (?1, ?2)),
       (SELECT id FROM sightings INDEXED BY photo_sightings_by_profile
        WHERE profileId IN (?1, ?2) AND hasPhoto ORDER BY takenAt DESC, id DESC LIMIT 1))`,
    [sourceId, targetId],
  );
  return photo ?? null;
}
