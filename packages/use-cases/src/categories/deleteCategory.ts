import { categoryRepository } from "@oftmet/database";
import {
  clearCategoryFromDrafts,
  deleteCategorySightings,
} from "@oftmet/database/queries/definitionReferences";
import type { UseCaseContext } from "../context";

/** Deletes the category with its sightings, profiles and definitions. Negatives are kept. */
export function deleteCategory({ database }: UseCaseContext, categoryId: string): Promise<void> {
  return database.runTransaction(async (executor) => {
    await clearCategoryFromDrafts(executor, categoryId);
    // Sightings go first, so that deleting their profiles does not update each of them.
    await deleteCategorySightings(executor, categoryId);
    await categoryRepository.deleteByIds(executor, [categoryId]);
  });
}
