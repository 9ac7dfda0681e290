import { sightingRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

/** Deletes the sighting with its photo. Its profile and its milestone unlocks remain. */
export function deleteSighting({ database }: UseCaseContext, sightingId: string): Promise<void> {
  return database.runTransaction((executor) =>
    sightingRepository.deleteByIds(executor, [sightingId]),
  );
}
