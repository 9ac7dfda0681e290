import type { Page, TimelineFilter, TimelineSighting } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getPagedItems, type PageParam, PAGING_OPTIONS } from "../../store/paging";
import { getSightingTags } from "../sightings/sightingEndpoints";

export const { useListTimelineSightingsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listTimelineSightings: build.infiniteQuery<Page<TimelineSighting>, TimelineFilter, PageParam>({
      infiniteQueryOptions: PAGING_OPTIONS,
      queryFn: createQueryFn(({ useCases }, { queryArg, pageParam }) =>
        useCases.listTimelineSightings(queryArg, pageParam.cursor),
      ),
      providesTags: (data) => getSightingTags(getPagedItems(data)),
    }),
  }),
});
