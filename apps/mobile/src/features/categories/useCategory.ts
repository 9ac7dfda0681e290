import type { Category } from "@oftmet/domain";
import { useListCategoriesQuery } from "./categoryEndpoints";

/** Undefined while the categories load, and when `categoryId` is absent or deleted. */
export function useCategory(categoryId: string | null | undefined): Category | undefined {
  return useListCategoriesQuery().data?.find(({ id }) => id === categoryId);
}
