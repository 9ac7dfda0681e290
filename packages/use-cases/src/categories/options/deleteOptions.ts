import { fieldOptionRepository } from "@oftmet/database";
import type { UseCaseContext } from "../../context";

/** Marks the options as removed. Their sightings keep them as values. */
export function deleteOptions(
  { database, clock }: UseCaseContext,
  optionIds: string[],
): Promise<void> {
  return database.runTransaction((executor) =>
    fieldOptionRepository.markDeleted(executor, optionIds, clock.getNow().toISOString()),
  );
}
