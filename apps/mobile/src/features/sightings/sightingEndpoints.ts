import type {
  Achievement,
  Page,
  SightingDetail,
  SightingFilter,
  SightingReassignment,
  SightingSummary,
  SightingUpdate,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getPagedItems, type PageParam, PAGING_OPTIONS } from "../../store/paging";
import { getRowTags, getTableTags, type Tag } from "../../store/tags";

/** Photos and places are tagged per id, so a background job reloads only the lists that show its row. */
export function getSightingTags(sightings: SightingSummary[] = []): Tag[] {
  return [
    ...getTableTags(
      "sightings",
      "categories",
      "field_defs",
      "field_options",
      "profiles",
      "milestone_unlocks",
    ),
    ...getRowTags(
      "photos",
      sightings.map(({ photo }) => photo),
    ),
    ...getRowTags(
      "places",
      sightings.map(({ place }) => place),
    ),
  ];
}

export const {
  useDeleteSightingMutation,
  useGetSightingDetailQuery,
  useListSightingsInfiniteQuery,
  useReassignSightingMutation,
  useSavePhotoToLibraryMutation,
  useUpdateSightingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listSightings: build.infiniteQuery<Page<SightingSummary>, SightingFilter, PageParam>({
      infiniteQueryOptions: PAGING_OPTIONS,
      queryFn: createQueryFn(({ useCases }, { queryArg, pageParam }) =>
        useCases.listSightings(queryArg, pageParam.cursor),
      ),
      providesTags: (data) => getSightingTags(getPagedItems(data)),
    }),
    getSightingDetail: build.query<SightingDetail, string>({
      queryFn: createQueryFn(({ useCases }, sightingId) => useCases.getSightingDetail(sightingId)),
      providesTags: (detail) => getSightingTags(detail && [detail.summary]),
    }),
    updateSighting: build.mutation<Achievement[], SightingUpdate>({
      queryFn: createQueryFn(({ useCases }, update) => useCases.updateSighting(update)),
    }),
    reassignSighting: build.mutation<Achievement[], SightingReassignment>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.reassignSighting(request)),
    }),
    deleteSighting: build.mutation<void, string>({
      queryFn: createQueryFn(({ useCases }, sightingId) => useCases.deleteSighting(sightingId)),
    }),
    savePhotoToLibrary: build.mutation<void, string>({
      queryFn: createQueryFn(({ useCases }, sightingId) => useCases.savePhotoToLibrary(sightingId)),
    }),
  }),
});
