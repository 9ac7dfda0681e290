import type {
  Achievement,
  CoverUpdate,
  Page,
  ProfileDeletion,
  ProfileDetail,
  ProfileFilter,
  ProfileMerge,
  ProfileMergePreview,
  ProfileStatistics,
  ProfileSuggestionRequest,
  ProfileSuggestions,
  ProfileSummary,
  RepeatSightingRequest,
  RepeatSightingResult,
  SuggestionLocation,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getPagedItems, type PageParam, PAGING_OPTIONS } from "../../store/paging";
import { getRowTags, getTableTags, type Tag } from "../../store/tags";

function getProfileTags(profiles: Pick<ProfileSummary, "cover">[] = []): Tag[] {
  return [
    ...getTableTags("profiles", "sightings"),
    ...getRowTags(
      "photos",
      profiles.map(({ cover }) => cover),
    ),
  ];
}

function getProfileDetailTags(profile: Pick<ProfileSummary, "cover"> | undefined): Tag[] {
  return [
    ...getProfileTags(profile && [profile]),
    ...getTableTags("categories", "milestone_defs", "milestone_unlocks"),
  ];
}

export const {
  useCreateRepeatSightingMutation,
  useDeleteProfileMutation,
  useGetProfileDetailQuery,
  useGetProfileStatisticsQuery,
  useListProfilesInfiniteQuery,
  useMergeProfilesMutation,
  usePreviewProfileMergeQuery,
  useRenameProfileMutation,
  useSuggestCategoryQuery,
  useSuggestProfilesQuery,
  useUndoRepeatSightingMutation,
  useUpdateProfileCoverMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listProfiles: build.infiniteQuery<Page<ProfileSummary>, ProfileFilter, PageParam>({
      infiniteQueryOptions: PAGING_OPTIONS,
      queryFn: createQueryFn(({ useCases }, { queryArg, pageParam }) =>
        useCases.listProfiles(queryArg, pageParam.cursor),
      ),
      providesTags: (data) => getProfileTags(getPagedItems(data)),
    }),
    getProfileDetail: build.query<ProfileDetail, string>({
      queryFn: createQueryFn(({ useCases }, profileId) => useCases.getProfileDetail(profileId)),
      providesTags: getProfileDetailTags,
    }),
    getProfileStatistics: build.query<ProfileStatistics | null, string>({
      queryFn: createQueryFn(({ useCases }, profileId) => useCases.getProfileStatistics(profileId)),
      providesTags: (statistics) => [
        ...getTableTags("sightings"),
        ...getRowTags("places", [statistics?.favoritePlace]),
      ],
    }),
    // Suggestions have no "sightings" tag, so a background write cannot change an open form.
    suggestCategory: build.query<string | null, SuggestionLocation>({
      queryFn: createQueryFn(({ useCases }, location) => useCases.suggestCategory(location)),
      providesTags: getTableTags("categories"),
    }),
    suggestProfiles: build.query<ProfileSuggestions, ProfileSuggestionRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.suggestProfiles(request)),
      providesTags: getTableTags("profiles"),
    }),
    previewProfileMerge: build.query<ProfileMergePreview, ProfileMerge>({
      queryFn: createQueryFn(({ useCases }, merge) => useCases.previewProfileMerge(merge)),
      providesTags: getProfileDetailTags,
    }),
    mergeProfiles: build.mutation<Achievement[], ProfileMerge>({
      queryFn: createQueryFn(({ useCases }, merge) => useCases.mergeProfiles(merge)),
    }),
    createRepeatSighting: build.mutation<RepeatSightingResult, RepeatSightingRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.createRepeatSighting(request)),
    }),
    undoRepeatSighting: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ useCases }, sightingIds) =>
        useCases.undoRepeatSighting(sightingIds),
      ),
    }),
    renameProfile: build.mutation<void, { profileId: string; name: string }>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.renameProfile(request)),
    }),
    updateProfileCover: build.mutation<void, CoverUpdate>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.updateProfileCover(request)),
    }),
    deleteProfile: build.mutation<void, ProfileDeletion>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.deleteProfile(request)),
    }),
  }),
});
