import type {
  CoverUpdate,
  Page,
  ProfileDeletion,
  ProfileDetail,
  ProfileFilter,
  ProfileSummary,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getPagedItems, type PageParam, PAGING_OPTIONS } from "../../store/paging";
import { getRowTags, getTableTags, type Tag } from "../../store/tags";

export function getProfileTags(profiles: ProfileSummary[] = []): Tag[] {
  return [
    ...getTableTags("profiles", "sightings"),
    ...getRowTags(
      "photos",
      profiles.map(({ cover }) => cover),
    ),
  ];
}

export const {
  useDeleteProfileMutation,
  useGetProfileDetailQuery,
  useListProfilesInfiniteQuery,
  useRenameProfileMutation,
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
      providesTags: (profile) => [
        ...getProfileTags(profile && [profile]),
        ...getTableTags("categories", "milestone_defs", "milestone_unlocks"),
      ],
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
