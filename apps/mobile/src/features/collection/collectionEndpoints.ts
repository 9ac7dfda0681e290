import type { BoxCompletion, CategoryOverview } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getRowTags, getTableTags } from "../../store/tags";

export const { useGetBoxCompletionQuery, useListCategoryOverviewsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listCategoryOverviews: build.query<CategoryOverview[], void>({
      queryFn: createQueryFn(({ useCases }) => useCases.listCategoryOverviews()),
      providesTags: (overviews) => [
        ...getTableTags("categories", "field_defs", "field_options", "profiles", "sightings"),
        ...getRowTags(
          "photos",
          overviews?.map(({ cover }) => cover),
        ),
      ],
    }),
    getBoxCompletion: build.query<BoxCompletion, string>({
      queryFn: createQueryFn(({ useCases }, categoryId) => useCases.getBoxCompletion(categoryId)),
      providesTags: (completion) => [
        ...getTableTags("categories", "field_defs", "field_options", "sightings"),
        ...getRowTags(
          "photos",
          completion?.slots.map(({ cover }) => cover),
        ),
      ],
    }),
  }),
});
