import { sightingRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

/** Deletes the `sightingIds` that `createRepeatSighting` returned, in one transaction. */
export function undoRepeatSighting(
  { database }: UseCaseContext,
  sightingIds: string[],
): Promise<void> {
  return database.runTransaction((executor) =>
    sightingRepository.deleteByIds(executor, sightingIds),
  );
}
