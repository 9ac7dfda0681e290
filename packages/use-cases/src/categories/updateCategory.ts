import { categoryRepository } from "@oftmet/database";
import { type BilingualName, parseBilingualName } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface CategoryUpdate extends BilingualName {
  categoryId: string;
  icon: string;
}

export function updateCategory(
  { database }: UseCaseContext,
  { categoryId, icon, ...name }: CategoryUpdate,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const category = await categoryRepository.getById(executor, categoryId);
    await categoryRepository.update(executor, { ...category, ...parseBilingualName(name), icon });
  });
}
