import type { PhotoPreview } from "@oftmet/domain";
import type { BoxCompletion, CategoryOverview } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getRowTags, getTableTags } from "../../store/tags";

export const { useGetBoxCompletionQuery, useGetOptionCoverQuery, useListCategoryOverviewsQuery } =
  api.injectEndpoints({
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
        providesTags: getTableTags("categories", "field_defs", "field_options", "sightings"),
      }),
      getOptionCover: build.query<PhotoPreview | null, string>({
        queryFn: createQueryFn(({ useCases }, optionId) => useCases.getOptionCover(optionId)),
        providesTags: (cover) => [...getTableTags("sightings"), ...getRowTags("photos", [cover])],
      }),
    }),
  });
