import type { Category } from "@oftmet/domain";
import type {
  CategoryCreation,
  CategoryDefinition,
  CategoryModeUpdate,
  CategoryUpdate,
  MoveRequest,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getTableTags } from "../../store/tags";

export const {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useGetCategoryDefinitionQuery,
  useListCategoriesQuery,
  useMoveCategoryMutation,
  useUpdateCategoryModeMutation,
  useUpdateCategoryMutation,
} = api.injectEndpoints({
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
    createCategory: build.mutation<string, CategoryCreation>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.createCategory(request)),
    }),
    updateCategory: build.mutation<void, CategoryUpdate>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.updateCategory(request)),
    }),
    updateCategoryMode: build.mutation<void, CategoryModeUpdate>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.updateCategoryMode(request)),
    }),
    moveCategory: build.mutation<void, MoveRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.moveCategory(request)),
    }),
    deleteCategory: build.mutation<void, string>({
      queryFn: createQueryFn(({ useCases }, categoryId) => useCases.deleteCategory(categoryId)),
    }),
  }),
});
