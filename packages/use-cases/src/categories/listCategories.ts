import { categoryRepository } from "@oftmet/database";
import type { Category } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export function listCategories({ database }: UseCaseContext): Promise<Category[]> {
  return database.runQuery((executor) => categoryRepository.listInOrder(executor));
}
