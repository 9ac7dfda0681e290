import { profileRepository } from "@oftmet/database";
import { selectProfileSummary } from "@oftmet/database/queries/profileSummaries";
import type { UseCaseContext } from "../context";

export interface CoverUpdate {
  profileId: string;
  coverFollowsLatest: boolean;
  /** The photo to pin when `coverFollowsLatest` is false. Defaults to the current cover. */
  photoId?: string;
}

export function updateProfileCover(
  { database }: UseCaseContext,
  { profileId, coverFollowsLatest, photoId }: CoverUpdate,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const profile = await profileRepository.getById(executor, profileId);
    const { cover } = await selectProfileSummary(executor, profileId);
    const coverPhotoId = coverFollowsLatest ? null : (photoId ?? cover?.id ?? null);
    await profileRepository.update(executor, { ...profile, coverFollowsLatest, coverPhotoId });
  });
}
