import { categoryRepository } from "@oftmet/database";
import { type Category, parseBilingualName } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { initializeMode } from "./initializeMode";

export type CategoryCreation = Pick<Category, "nameEn" | "nameZh" | "icon" | "mode">;

/** Appends a category with the defaults of its mode, and returns its id. */
export function createCategory(
  context: UseCaseContext,
  request: CategoryCreation,
): Promise<string> {
  return context.database.runTransaction(async (executor) => {
    const category: Category = {
      ...parseBilingualName(request),
      id: context.createId(),
      icon: request.icon,
      mode: request.mode,
      builtIn: false,
      sort: await categoryRepository.getNextSort(executor, {}),
    };
    await categoryRepository.insert(executor, category);
    await initializeMode(context, executor, category);
    return category.id;
  });
}
