import { categoryRepository } from "@oftmet/database";
import type { Category } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { initializeMode } from "./initializeMode";

export interface CategoryModeUpdate {
  categoryId: string;
  mode: Category["mode"];
}

/** Keeps the profiles, milestones and set field of the other mode, so the change is reversible. */
export function updateCategoryMode(
  context: UseCaseContext,
  { categoryId, mode }: CategoryModeUpdate,
): Promise<void> {
  return context.database.runTransaction(async (executor) => {
    const category = { ...(await categoryRepository.getById(executor, categoryId)), mode };
    await categoryRepository.update(executor, category);
    await initializeMode(context, executor, category);
  });
}
