import type { Category } from "@oftmet/domain";
import type { CategoryDefinition } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getTableTags } from "../../store/tags";

export const { useGetCategoryDefinitionQuery, useListCategoriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listCategories: build.query<Category[], void>({
      queryFn: createQueryFn(({ useCases }) => useCases.listCategories()),
      providesTags: getTableTags("categories"),
    }),
    getCategoryDefinition: build.query<CategoryDefinition, string>({
      queryFn: createQueryFn(({ useCases }, categoryId) =>
        useCases.getCategoryDefinition(categoryId),
      ),
      providesTags: getTableTags("categories", "field_defs", "field_options", "milestone_defs"),
    }),
  }),
});
