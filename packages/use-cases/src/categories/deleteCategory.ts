import { categoryRepository, negativeRepository, sightingRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

/** Deletes the category with its sightings, profiles and definitions. Negatives are kept. */
export function deleteCategory({ database }: UseCaseContext, categoryId: string): Promise<void> {
  return database.runTransaction(async (executor) => {
    await negativeRepository.clearDraftCategory(executor, categoryId);
    // Sightings are deleted first, so that deleting their profiles does not update each of them.
    await sightingRepository.deleteByCategory(executor, categoryId);
    await categoryRepository.deleteByIds(executor, [categoryId]);
  });
}
