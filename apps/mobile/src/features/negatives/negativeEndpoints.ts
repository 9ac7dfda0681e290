import type { Negative } from "@oftmet/domain";
import type {
  CameraShot,
  DraftGroup,
  DraftUpdate,
  ImportRequest,
  ImportResult,
  NegativePage,
  SightingCreationRequest,
  SightingCreationResult,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { type PageParam, PAGING_OPTIONS } from "../../store/paging";
import { getTableTags } from "../../store/tags";

export const {
  useCountNegativesQuery,
  useCreateNegativeFromCameraMutation,
  useCreateSightingsFromNegativesMutation,
  useDeleteNegativesMutation,
  useDeletePickerCopiesMutation,
  useFindNegativePlaceNameQuery,
  useGetNegativeQuery,
  useImportPhotosMutation,
  useLazyListDraftGroupsQuery,
  useListNegativeIdsQuery,
  useListNegativesInfiniteQuery,
  useUpdateNegativeDraftMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getNegative: build.query<Negative, string>({
      queryFn: createQueryFn(({ useCases }, negativeId) => useCases.getNegative(negativeId)),
      providesTags: (_negative, _error, id) => [{ type: "negatives", id }],
    }),
    listNegatives: build.infiniteQuery<NegativePage, void, PageParam>({
      infiniteQueryOptions: PAGING_OPTIONS,
      queryFn: createQueryFn(({ useCases }, { pageParam }) =>
        useCases.listNegatives(pageParam.cursor),
      ),
      providesTags: getTableTags("negative_summaries"),
    }),
    listNegativeIds: build.query<string[], void>({
      queryFn: createQueryFn(({ useCases }) => useCases.listNegativeIds()),
      providesTags: getTableTags("negative_summaries"),
    }),
    listDraftGroups: build.query<DraftGroup[], string[]>({
      queryFn: createQueryFn(({ useCases }, negativeIds) => useCases.listDraftGroups(negativeIds)),
    }),
    countNegatives: build.query<number, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.countNegatives()),
      providesTags: getTableTags("negative_summaries"),
    }),
    findNegativePlaceName: build.query<string | null, string[]>({
      queryFn: createQueryFn(({ useCases }, ids) => useCases.findNegativePlaceName(ids)),
      providesTags: (_name, _error, ids) => [
        ...ids.map((id) => ({ type: "negatives", id }) as const),
        ...getTableTags("places"),
      ],
    }),
    createNegativeFromCamera: build.mutation<string, CameraShot>({
      queryFn: createQueryFn(({ useCases }, shot) => useCases.createNegativeFromCamera(shot)),
    }),
    importPhotos: build.mutation<ImportResult, ImportRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.importPhotos(request)),
    }),
    deletePickerCopies: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ useCases }, sourceUris) => useCases.deletePickerCopies(sourceUris)),
    }),
    updateNegativeDraft: build.mutation<void, DraftUpdate>({
      queryFn: createQueryFn(({ useCases }, update) => useCases.updateNegativeDraft(update)),
    }),
    deleteNegatives: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ useCases }, negativeIds) => useCases.deleteNegatives(negativeIds)),
    }),
    createSightingsFromNegatives: build.mutation<SightingCreationResult, SightingCreationRequest>({
      queryFn: createQueryFn(({ useCases }, request) =>
        useCases.createSightingsFromNegatives(request),
      ),
    }),
  }),
});
