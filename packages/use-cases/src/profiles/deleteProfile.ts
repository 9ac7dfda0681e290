import { negativeRepository, profileRepository, sightingRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

export interface ProfileDeletion {
  profileId: string;
  /** When false, the sightings stay in the category without a profile. */
  includesSightings: boolean;
}

export function deleteProfile(
  { database }: UseCaseContext,
  { profileId, includesSightings }: ProfileDeletion,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    if (includesSightings) await sightingRepository.deleteByProfile(executor, profileId);
    await negativeRepository.replaceDraftProfile(executor, profileId, { kind: "none" });
    await profileRepository.deleteByIds(executor, [profileId]);
  });
}
