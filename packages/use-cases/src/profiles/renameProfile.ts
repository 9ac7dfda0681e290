import { profileRepository } from "@oftmet/database";
import { parseName } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export function renameProfile(
  { database }: UseCaseContext,
  { profileId, name }: { profileId: string; name: string },
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const profile = await profileRepository.getById(executor, profileId);
    await profileRepository.update(executor, { ...profile, name: parseName(name) });
  });
}
